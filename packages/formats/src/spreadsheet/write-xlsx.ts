/** XLSX libraries build and deflate a workbook in one call, which blocks Hermes. This one yields between chunks. */
import { processInChunks } from '@pos/domain';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../concatenate-bytes.ts';
import { escapeText } from '../html/markup.ts';
import { countSheetColumns, getColumnLetters, type Sheet, type SpreadsheetCell } from './sheet.ts';
import {
  createFixedParts,
  getSheetPath,
  SHARED_STRINGS_PATH,
  SPREADSHEET_NAMESPACE,
  STYLE_INDEXES,
} from './xlsx-parts.ts';

const MEASURED_ROW_COUNT = 200;
const MAX_COLUMN_WIDTH = 48;
const COLUMN_PADDING = 3;
const FASTEST_DEFLATE_LEVEL = 1;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
/** The characters that XML cannot hold, and an underscore that would be read as the start of an escape. */
const ESCAPED_CHARACTER_PATTERN = /[^\t\n -\uFFFD]|_(?=x[\da-f]{4})/gi;

type XmlWriter = (xml: string) => void;
/** The index of each text in the workbook's shared strings. */
type StringIndexes = Map<string, number>;

function createColumnsXml(rows: SpreadsheetCell[][], columnCount: number): string {
  const measuredRows = rows.slice(0, MEASURED_ROW_COUNT);
  const elements = Array.from({ length: columnCount }, (_, index) => {
    const characterCount = Math.max(0, ...measuredRows.map((row) => String(row[index] ?? '').length));
    const width = Math.min(MAX_COLUMN_WIDTH, characterCount + COLUMN_PADDING);
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  return `<cols>${elements.join('')}</cols>`;
}

async function writeSheet(writeXml: XmlWriter, rows: SpreadsheetCell[][], stringIndexes: StringIndexes) {
  const columnCount = Math.max(1, countSheetColumns(rows));
  const columnLetters = Array.from({ length: columnCount }, (_, index) => getColumnLetters(index));

  function createCellXml(value: SpreadsheetCell, columnIndex: number, rowNumber: number): string {
    if (value === null || value === '') return '';
    const reference = `${columnLetters[columnIndex]}${rowNumber}`;
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    if (!stringIndexes.has(value)) stringIndexes.set(value, stringIndexes.size);
    const styleIndex = rowNumber === 1 ? STYLE_INDEXES.boldText : STYLE_INDEXES.text;
    return `<c r="${reference}" s="${styleIndex}" t="s"><v>${stringIndexes.get(value)}</v></c>`;
  }

  function createRowXml([rowIndex, cells]: [number, SpreadsheetCell[]]): string {
    const elements = cells.map((value, columnIndex) => createCellXml(value, columnIndex, rowIndex + 1));
    return `<row r="${rowIndex + 1}">${elements.join('')}</row>`;
  }

  writeXml(`<worksheet xmlns="${SPREADSHEET_NAMESPACE}">`);
  writeXml(`<dimension ref="A1:${columnLetters.at(-1)}${Math.max(1, rows.length)}"/>`);
  writeXml(`${createColumnsXml(rows, columnCount)}<sheetData>`);
  await processInChunks([...rows.entries()], {}, (entries) => writeXml(entries.map(createRowXml).join('')));
  writeXml('</sheetData></worksheet>');
}

function createStringXml(text: string): string {
  const encodedText = text.replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<si><t xml:space="preserve">${escapeText(encodedText)}</t></si>`;
}

async function writeSharedStrings(writeXml: XmlWriter, stringIndexes: StringIndexes) {
  writeXml(`<sst xmlns="${SPREADSHEET_NAMESPACE}">`);
  await processInChunks([...stringIndexes.keys()], {}, (texts) => writeXml(texts.map(createStringXml).join('')));
  writeXml('</sst>');
}

/** Returns an XLSX file. The text in the first row of each sheet is bold. */
export async function createWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const zipChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipChunks.push(chunk);
  });

  async function addPart(path: string, writePart: (writeXml: XmlWriter) => void | Promise<void>) {
    const entry = new ZipDeflate(path, { level: FASTEST_DEFLATE_LEVEL });
    zip.add(entry);
    entry.push(strToU8(XML_DECLARATION));
    await writePart((xml) => entry.push(strToU8(xml)));
    entry.push(new Uint8Array(), true);
  }

  for (const [path, xml] of Object.entries(createFixedParts(sheets.map((sheet) => sheet.name))))
    await addPart(path, (writeXml) => writeXml(xml));
  const stringIndexes: StringIndexes = new Map();
  for (const [index, { rows }] of sheets.entries())
    await addPart(getSheetPath(index), (writeXml) => writeSheet(writeXml, rows, stringIndexes));
  await addPart(SHARED_STRINGS_PATH, (writeXml) => writeSharedStrings(writeXml, stringIndexes));
  zip.end();
  return concatenateBytes(zipChunks);
}
