import { DomainError, sumBy } from '@pos/domain';
import Papa from 'papaparse';
import { convertDecimalCommas, POSSIBLE_DECIMAL_COMMA_PATTERN } from './decimal-commas.ts';
import { assertRowCount, MAX_SURROUNDING_ROW_COUNT } from './limits.ts';
import { isBlankRow } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;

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
  // A spreadsheet separates with semicolons where the comma is the decimal mark.
  return delimiter === ';' ? convertDecimalCommas(rows, POSSIBLE_DECIMAL_COMMA_PATTERN) : convertDecimalCommas(rows);
}
