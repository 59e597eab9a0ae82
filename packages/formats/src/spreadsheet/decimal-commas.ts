/** A spreadsheet that is set to a European region writes 1200.5 as "1.200,5" or "1 200,5". */
const EUROPEAN_NUMBER_PATTERN = /^-?(\d+|\d{1,3}([.\s]\d{3})+)(,\d+)?$/;
const CERTAIN_DECIMAL_COMMA_PATTERN = /^-?\d{1,3}([.\s]\d{3})+,\d{1,2}$/;
/** Also matches a list of sizes, such as "36,38". */
export const POSSIBLE_DECIMAL_COMMA_PATTERN = /^-?[\d.\s]+,\d{1,2}$/;

/** Gives the numbers in text cells a decimal point, when some cell matches `evidencePattern`. */
export function convertDecimalCommas<Cell>(
  rows: (Cell | string)[][],
  evidencePattern = CERTAIN_DECIMAL_COMMA_PATTERN,
): (Cell | string)[][] {
  if (!rows.some((row) => row.some((cell) => typeof cell === 'string' && evidencePattern.test(cell)))) return rows;
  return rows.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' && EUROPEAN_NUMBER_PATTERN.test(cell)
        ? cell.replace(/[.\s]/g, '').replace(',', '.')
        : cell,
    ),
  );
}
