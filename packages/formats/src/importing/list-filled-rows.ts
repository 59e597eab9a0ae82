import type { TableRow } from './import-format.ts';

const CODE_FENCE_PATTERN = /^(`{3,}|~{3,})\s*\w*$/;
/** Matches an empty cell, and a line drawn with characters, as in a Markdown table or a printed report. */
const BLANK_OR_RULE_PATTERN = /^[-=_:*+\s]*$/;

function isCodeFence({ cells }: TableRow): boolean {
  return CODE_FENCE_PATTERN.test(cells[0] ?? '');
}

/** Returns the rows that hold text. Of a table that was copied with Markdown code fences, only what they enclose. */
export function listFilledRows(sheetRows: string[][]): TableRow[] {
  const rows = sheetRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => !cells.every((cell) => BLANK_OR_RULE_PATTERN.test(cell)));
  const fenceCount = rows.filter(isCodeFence).length;
  const areFencesPaired = fenceCount > 0 && fenceCount % 2 === 0;

  const filledRows: TableRow[] = [];
  let isInsideFences = false;
  for (const row of rows) {
    if (isCodeFence(row)) isInsideFences = !isInsideFences;
    else if (isInsideFences || !areFencesPaired) filledRows.push(row);
  }
  return filledRows;
}
