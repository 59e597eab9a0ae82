import { mapInChunks, sumBy } from '@pos/domain';

/** A spreadsheet that is set to a European region writes 1200.5 as "1.200,5" or "1 200,5". */
const EUROPEAN_NUMBER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([.\s]\d{3})+)(,\d+)?$/;
const CERTAIN_DECIMAL_COMMA_PATTERN = /^-?\d{1,3}([.\s]\d{3})+,\d{1,2}$/;
/** Also matches a list of sizes, such as "36,38". */
export const POSSIBLE_DECIMAL_COMMA_PATTERN = /^-?(\d+|\d{1,3}([.\s]\d{3})+),\d{1,2}$/;
const CERTAIN_DECIMAL_POINT_PATTERN = /^-?[\d,]+\.\d{1,2}$/;

async function countMatches(rows: unknown[][], pattern: RegExp): Promise<number> {
  const counts = await mapInChunks(
    rows,
    (row) => row.filter((cell) => typeof cell === 'string' && pattern.test(cell)).length,
  );
  return sumBy(counts, (count) => count);
}

/**
 * Gives the numbers in text cells a decimal point, when some cell matches `evidencePattern`.
 * An ambiguous "1,200" or "1.250" changes only when decimal commas outnumber decimal points.
 */
export async function convertDecimalCommas<Cell>(
  rows: (Cell | string)[][],
  evidencePattern = CERTAIN_DECIMAL_COMMA_PATTERN,
): Promise<(Cell | string)[][]> {
  if ((await countMatches(rows, evidencePattern)) === 0) return rows;

  const isEuropean =
    (await countMatches(rows, POSSIBLE_DECIMAL_COMMA_PATTERN)) >
    (await countMatches(rows, CERTAIN_DECIMAL_POINT_PATTERN));
  const pattern = isEuropean ? EUROPEAN_NUMBER_PATTERN : POSSIBLE_DECIMAL_COMMA_PATTERN;
  return mapInChunks(rows, (row) =>
    row.map((cell) =>
      typeof cell === 'string' && pattern.test(cell) ? cell.replace(/[.\s]/g, '').replace(',', '.') : cell,
    ),
  );
}
