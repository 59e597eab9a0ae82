import { DomainError, mapInChunks, sumBy, yieldProgress, type ProgressOptions } from '@pos/domain';
import Papa from 'papaparse';
import { convertDecimalCommas, POSSIBLE_DECIMAL_COMMA_PATTERN } from './decimal-commas.ts';
import {
  assertRowCount,
  assertValuePosition,
  MAX_COLUMN_NUMBER,
  MAX_ROW_NUMBER,
  MAX_SURROUNDING_ROW_COUNT,
} from './limits.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const ROWS_PER_YIELD = 2500;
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

async function parseRows(text: string, delimiter: string, progress: ProgressOptions): Promise<string[][]> {
  const rows: string[][] = [];
  let pausedParser: Papa.Parser | undefined;
  let rowNumber = 0;
  let filledRowCount = 0;
  let parsedLength = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    // The fast mode splits the rest of `text` again after each pause.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      rowNumber++;
      // Papa would read the rows after a stray quote as one cell.
      if (errors.length > 0) throw new DomainError({ code: 'importUnclosedQuote', rowNumber });
      const lastValueIndex = data.findLastIndex((cell) => cell.trim() !== '');
      if (lastValueIndex !== -1) {
        assertValuePosition(rowNumber, lastValueIndex + 1);
        assertRowCount(++filledRowCount - MAX_SURROUNDING_ROW_COUNT);
      }
      if (rowNumber <= MAX_ROW_NUMBER) rows.push(data.slice(0, MAX_COLUMN_NUMBER));
      if (rowNumber % ROWS_PER_YIELD !== 0) return;
      // `cursor` counts from the previous pause.
      parsedLength += meta.cursor;
      if (parsedLength >= text.length) return;
      parser.pause();
      pausedParser = parser;
    },
  });
  while (pausedParser) {
    const parser = pausedParser;
    pausedParser = undefined;
    await yieldProgress(progress, parsedLength / text.length);
    parser.resume();
  }
  return rows;
}

export async function readCsv(bytes: Uint8Array, progress: ProgressOptions): Promise<string[][]> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const rawRows = await parseRows(text, delimiter, progress);
  const rows = await mapInChunks(rawRows, (row) => row.map((cell) => cell.trim().replace(FORMULA_ESCAPE_PATTERN, '')));
  // A spreadsheet separates with semicolons where the comma is the decimal mark.
  return delimiter === ';' ? convertDecimalCommas(rows, POSSIBLE_DECIMAL_COMMA_PATTERN) : convertDecimalCommas(rows);
}
