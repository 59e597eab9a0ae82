/** The XML parts of an XLSX file (ECMA-376) that do not depend on its cells. */
import { markup } from '../html/markup.ts';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SPREADSHEET_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Indexes into `cellXfs`. The text format keeps a barcode from turning into a number when its cell is edited. */
export const STYLE_INDEXES = { text: 1, boldText: 2 };

// Number format 49 is the built-in text format. Excel requires both fills.
const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="3">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

interface Part {
  type: 'officeDocument' | 'worksheet' | 'styles' | 'sharedStrings';
  path: string;
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Each target is relative to `directory`. The part at index 0 has the id `rId1`. */
function createRelationshipsXml(directory: string, parts: Part[]): string {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_URL}/${type}" Target="${path.slice(directory.length)}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function createContentTypesXml(parts: Part[]): string {
  const elements = parts.map(
    ({ type, path }) => `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    ${elements.join('')}
  </Types>`;
}

function createWorkbookXml(sheetNames: string[]): string {
  const elements = sheetNames.map(
    (name, index) => markup`<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return markup`<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_URL}">
    <bookViews><workbookView/></bookViews>
    <sheets>${elements}</sheets>
  </workbook>`.html;
}

/** Returns the XML, by path, of every part except the sheets and the shared strings. */
export function createFixedParts(sheetNames: string[]): Record<string, string> {
  const workbookParts: Part[] = [
    ...sheetNames.map((_, index): Part => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'xl/styles.xml' },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  return {
    '[Content_Types].xml': createContentTypesXml(workbookParts),
    '_rels/.rels': createRelationshipsXml('', [{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': createRelationshipsXml('xl/', workbookParts),
    'xl/workbook.xml': createWorkbookXml(sheetNames),
    'xl/styles.xml': STYLES_XML,
  };
}
