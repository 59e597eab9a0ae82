import { MILLI_PER_UNIT, PAISE_PER_RUPEE, type WebApiRow } from '@pos/domain';

/** Parents come before their children, and batches are sent in this order. */
export const WEB_API_TABLE_NAMES = [
  'Shop',
  'Staff',
  'Category',
  'Product',
  'ProductImage',
  'Party',
  'Document',
  'DocLine',
  'Payment',
  'StockMove',
  'Expense',
  'Reminder',
] as const;

export interface TableRow {
  table: (typeof WEB_API_TABLE_NAMES)[number];
  row: WebApiRow;
}

export function convertToRupees(amountPaise: number | null): number | null {
  return amountPaise === null ? null : amountPaise / PAISE_PER_RUPEE;
}

export function convertToUnits(quantityMilli: number | null): number | null {
  return quantityMilli === null ? null : quantityMilli / MILLI_PER_UNIT;
}

export function convertToPercent(basisPoints: number): number {
  return basisPoints / 100;
}

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}
