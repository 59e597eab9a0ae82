import { mapInChunks } from '@pos/domain';
import { assertRowCount, assertUnpackedSize, MAX_SURROUNDING_ROW_COUNT } from '../limits.ts';
import { createTextListener } from './cell-text.ts';
import { parseCell, type CellValue } from './parse-cell.ts';
import type { Workbook } from './read-workbook.ts';
import type { XmlArchive } from './xml-archive.ts';

const CELL_REFERENCE_PATTERN = /^([A-Z]+)([1-9]\d*)$/;
const BYTES_PER_CELL = 4;

/** "AA3" → row 3, column 27. */
function parseCellReference(reference = '') {
  const match = CELL_REFERENCE_PATTERN.exec(reference);
  if (!match?.[1]) throw new Error(`Invalid cell reference "${reference}"`);
  let columnNumber = 0;
  for (const letter of match[1]) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return { rowNumber: Number(match[2]), columnNumber };
}

/** Returns rows of equal length, from the first row and column to the last ones that hold a value. */
export async function readSheetRows(archive: XmlArchive, path: string, workbook: Workbook): Promise<CellValue[][]> {
  const rows: (CellValue[] | undefined)[] = [];
  let filledRowCount = 0;
  let columnCount = 0;

  const listener = createTextListener('c', (text, attributes) => {
    const { rowNumber, columnNumber } = parseCellReference(attributes.r);
    const value = parseCell(text, attributes, workbook);
    if (value === '') return;
    const row = rows[rowNumber - 1] ?? [];
    if (rowNumber < rows.length || columnNumber <= row.length) throw new Error(`Cell ${attributes.r} is out of order`);
    if (rowNumber > rows.length || columnNumber > columnCount) {
      columnCount = Math.max(columnCount, columnNumber);
      // One distant cell makes a grid of empty cells.
      assertUnpackedSize(rowNumber * columnCount * BYTES_PER_CELL);
    }
    if (row.length === 0) {
      assertRowCount(++filledRowCount - MAX_SURROUNDING_ROW_COUNT);
      rows[rowNumber - 1] = row;
    }
    while (row.length < columnNumber - 1) row.push('');
    row.push(value);
  });
  await archive.parsePart(path, listener);
  return mapInChunks([...rows], (row = []) => row.concat(new Array<string>(columnCount - row.length).fill('')));
}
