import { createTextListener, unescapeText } from './cell-text.ts';
import { readDateStyles } from './date-styles.ts';
import type { XmlArchive } from './xml-archive.ts';

/** The list of sheets, and what their cells refer to. */
export interface Workbook {
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  dateStyles: boolean[];
  uses1904Dates: boolean;
}

async function readRelationships(archive: XmlArchive) {
  const elements = await archive.listElements('xl/_rels/workbook.xml.rels', ['Relationship']);
  return elements.map(({ attributes: { Id: id, Type: typeUrl = '', Target: target = '' } }) => ({
    id,
    type: typeUrl.split('/').at(-1),
    path: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
  }));
}

async function readSharedStrings(archive: XmlArchive, path: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  await archive.parsePart(
    path,
    createTextListener('si', (text) => sharedStrings.push(unescapeText(text))),
  );
  return sharedStrings;
}

export async function readWorkbook(archive: XmlArchive): Promise<Workbook> {
  const relationships = await readRelationships(archive);
  const elements = await archive.listElements('xl/workbook.xml', ['workbookPr', 'sheet']);
  const pathsById = new Map(relationships.map(({ id, path }) => [id, path]));
  const getPartPath = (type: string) =>
    relationships.find((relationship) => relationship.type === type)?.path ?? `xl/${type}.xml`;
  const stringsPath = getPartPath('sharedStrings');
  const stylesPath = getPartPath('styles');

  return {
    sheets: elements.flatMap(({ name, attributes }) =>
      name === 'sheet' && attributes.name
        ? { name: unescapeText(attributes.name), path: pathsById.get(attributes.id) ?? '' }
        : [],
    ),
    sharedStrings: archive.hasPart(stringsPath) ? await readSharedStrings(archive, stringsPath) : [],
    dateStyles: archive.hasPart(stylesPath) ? await readDateStyles(archive, stylesPath) : [],
    uses1904Dates: elements.some(({ attributes }) => attributes.date1904 === '1' || attributes.date1904 === 'true'),
  };
}
