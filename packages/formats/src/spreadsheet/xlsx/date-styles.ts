import type { XmlArchive } from './xml-archive.ts';

/** The first and last ids of the built-in date and time formats: ECMA-376 Part 1, section 18.8.30. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
/** Quoted or escaped text, a colour, locale or condition in brackets, and fractions of a second. */
const IGNORED_CODE_PATTERN = /"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]|s[.,]0+/gi;

function isDateFormat(formatId: number, formatCode: string | undefined): boolean {
  if (DATE_FORMAT_ID_RANGES.some(([firstId, lastId]) => formatId >= firstId && formatId <= lastId)) return true;
  const sections = formatCode?.replace(IGNORED_CODE_PATTERN, '').split(';') ?? [];
  return sections.some((section) => /[dmyhs]/i.test(section) && !/[0#?@]|general/i.test(section));
}

/** Returns whether each cell style shows its number as a date, which is all that tells a date from a number. */
export async function readDateStyles(archive: XmlArchive, path: string): Promise<boolean[]> {
  const formatCodesById = new Map<string | undefined, string | undefined>();
  const namedStyleFormatIds: (string | undefined)[] = [];
  const dateStyles: boolean[] = [];
  let listName = '';

  for (const { name, attributes } of await archive.listElements(path, ['numFmt', 'cellStyleXfs', 'cellXfs', 'xf'])) {
    const { numFmtId, formatCode, xfId } = attributes;
    if (name === 'cellStyleXfs' || name === 'cellXfs') listName = name;
    if (name === 'numFmt') formatCodesById.set(numFmtId, formatCode);
    if (name === 'xf' && listName === 'cellStyleXfs') namedStyleFormatIds.push(numFmtId);
    if (name === 'xf' && listName === 'cellXfs') {
      const formatId = numFmtId ?? namedStyleFormatIds[Number(xfId)];
      dateStyles.push(isDateFormat(Number(formatId), formatCodesById.get(formatId)));
    }
  }
  return dateStyles;
}
