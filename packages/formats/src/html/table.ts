import { sumBy } from '@pos/domain';
import { markup, type Markup } from './markup.ts';

export interface TableColumn {
  title: string;
  /** `text` wraps. `code` does not, and `number` is also right-aligned. */
  kind: 'text' | 'code' | 'number';
  isBold?: boolean;
}

export type TableCell = string | Markup;

export interface Table {
  columns: readonly TableColumn[];
  rows: readonly (readonly TableCell[])[];
  /** Printed once, after the last row. */
  totalRow?: readonly TableCell[];
  isDense?: boolean;
}

/** What the columns that do not wrap can hold on A4 at the normal font size. */
const MAX_UNWRAPPED_CHARACTER_COUNT = 64;

function countUnwrappedCharacters({ columns, rows, totalRow = [] }: Table): number {
  const allRows = [...rows, totalRow];
  const getLength = (cell?: TableCell) => (typeof cell === 'string' ? cell.length : 0);
  return sumBy([...columns.entries()], ([index, { kind }]) =>
    kind === 'text' ? 0 : allRows.reduce((maxLength, row) => Math.max(maxLength, getLength(row[index])), 0),
  );
}

/** The header row repeats on each page. Long numbers make the font smaller, and are never cut off. */
export function renderTable(table: Table): Markup {
  const { columns, rows, totalRow, isDense = false } = table;
  const isNarrow = countUnwrappedCharacters(table) > MAX_UNWRAPPED_CHARACTER_COUNT;
  const renderCells = (cells: readonly TableCell[]) =>
    columns.map(({ kind, isBold }, index) => {
      const cell = cells[index] ?? '';
      return markup`<td class="${kind}">${isBold ? markup`<b>${cell}</b>` : cell}</td>`;
    });

  return markup`<table class="${isDense && 'dense'} ${isNarrow && 'narrow'}">
    <thead><tr>${columns.map(({ title, kind }) => markup`<th class="${kind}">${title}</th>`)}</tr></thead>
    <tbody>
      ${rows.map((cells) => markup`<tr>${renderCells(cells)}</tr>`)}
      ${totalRow ? markup`<tr class="sum">${renderCells(totalRow)}</tr>` : null}
    </tbody>
  </table>`;
}

/** Returns a column of amounts, titled "Amount ₹". */
export function createRupeeColumn(title: string): TableColumn {
  return { title: `${title}\u00A0₹`, kind: 'number' };
}
