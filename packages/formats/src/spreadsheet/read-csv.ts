import { DomainError, sumBy } from '@pos/domain';
import Papa from 'papaparse';
import { assertRowCount, MAX_SURROUNDING_ROW_COUNT } from './limits.ts';
import { isBlankRow } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
const DECIMAL_COMMA_PATTERN = /^-?[\d.\s]+,\d{1,2}$/;
const EUROPEAN_NUMBER_PATTERN = /^-?(\d+|\d{1,3}([.\s]\d{3})+)(,\d+)?$/;

/** Chooses the delimiter that splits the most lines. Papa's own guess fails when a title stands above two columns. */
function chooseDelimiter(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"\n]*"/g, '')
    .split('\n');
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    lineCount: lines.filter((line) => line.includes(delimiter)).length,
    cellCount: sumBy(lines, (line) => line.split(delimiter).length),
  })).sort((a, b) => b.lineCount - a.lineCount || b.cellCount - a.cellCount);
  return best?.delimiter ?? ',';
}

/** A spreadsheet that separates with semicolons often writes 1200.5 as "1.200,5" or "1 200,5". */
function convertDecimalCommas(rows: string[][]): string[][] {
  if (!rows.some((row) => row.some((cell) => DECIMAL_COMMA_PATTERN.test(cell)))) return rows;
  return rows.map((row) =>
    row.map((cell) => (EUROPEAN_NUMBER_PATTERN.test(cell) ? cell.replace(/[.\s]/g, '').replace(',', '.') : cell)),
  );
}

export function readCsv(bytes: Uint8Array): string[][] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const rows: string[][] = [];
  let filledRowCount = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      // Papa would read the rows after a stray quote as one cell.
      if (errors.length > 0) throw new DomainError({ code: 'importUnclosedQuote', rowNumber: rows.length + 1 });
      const row = data.map((cell) => cell.trim().replace(FORMULA_ESCAPE_PATTERN, ''));
      rows.push(row);
      if (!isBlankRow(row)) assertRowCount(++filledRowCount - MAX_SURROUNDING_ROW_COUNT);
    },
  });
  return delimiter === ';' ? convertDecimalCommas(rows) : rows;
}
