import { mapInChunks } from '@pos/domain';
import { assertRowCount, assertValuePosition, MAX_SURROUNDING_ROW_COUNT } from '../limits.ts';
import { createTextListener } from './cell-text.ts';
import { parseCell, type CellValue } from './parse-cell.ts';
import type { Workbook } from './read-workbook.ts';
import type { XmlArchive } from './xml-archive.ts';

const CELL_REFERENCE_PATTERN = /^([A-Z]+)([1-9]\d*)$/;

/** "AA3" → row 3, column 27. */
function parseCellReference(reference = '') {
  const match = CELL_REFERENCE_PATTERN.exec(reference);
  if (!match?.[1]) throw new Error(`Invalid cell reference "${reference}"`);
  let columnNumber = 0;
  for (const letter of match[1]) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return { rowNumber: Number(match[2]), columnNumber };
}

/** Returns the rows up to the last one that holds a value. A blank row has no cells, and the others are equally long. */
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
    assertValuePosition(rowNumber, columnNumber);
    columnCount = Math.max(columnCount, columnNumber);
    if (row.length === 0) {
      assertRowCount(++filledRowCount - MAX_SURROUNDING_ROW_COUNT);
      rows[rowNumber - 1] = row;
    }
    while (row.length < columnNumber - 1) row.push('');
    row.push(value);
  });
  await archive.parsePart(path, listener);
  return mapInChunks([...rows], (row) => row?.concat(new Array<string>(columnCount - row.length).fill('')) ?? []);
}
