import { PAISE_PER_RUPEE } from '@pos/domain';
import type { SpreadsheetCell } from '../spreadsheet/sheet.ts';

/** A function for each heading, in the order of the columns. The importer must know every heading. */
export type ExportColumns<Item> = Record<string, (item: Item) => SpreadsheetCell | undefined>;

export function createExportRows<Item>(columns: ExportColumns<Item>, items: readonly Item[]): SpreadsheetCell[][] {
  const cellGetters = Object.values(columns);
  return [Object.keys(columns), ...items.map((item) => cellGetters.map((getCell) => getCell(item) ?? null))];
}

export function createRupeesCell(amountPaise: number | null = null): SpreadsheetCell {
  return amountPaise === null ? null : amountPaise / PAISE_PER_RUPEE;
}

export function createYesOrNoCell(value: boolean): SpreadsheetCell {
  return value ? 'Yes' : 'No';
}
