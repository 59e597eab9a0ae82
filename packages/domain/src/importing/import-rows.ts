/** The rows that an import has read from a file. An undefined value leaves that of an existing record unchanged. */
import type { PartyFields, ProductFields } from '../records/index.ts';

export interface ImportRow {
  rowNumber: number;
  name: string;
  /** Present in a file that this app exported. */
  id?: string;
}

export interface ProductImportRow extends ImportRow {
  fields: Partial<Omit<ProductFields, 'name' | 'categoryId' | 'images'>>;
  /** Tells products of one name apart, such as "Red / XL". It is saved as part of the name. */
  variant?: string;
  categoryName?: string;
  isPurchaseTaxInclusive?: boolean;
  /** The file has no price column, so `salePricePaise` is its MRP. */
  isPriceFromMrp?: boolean;
  /** Dividing the larger unit's price gave less than a rupee, so it may be the price of one piece. */
  hasLowUnitPrice?: boolean;
  stockMilli?: number;
  /** The stock when this app exported the file. An equal `stockMilli` was not edited. */
  exportedStockMilli?: number;
}

export interface PartyImportRow extends ImportRow {
  fields: Partial<Omit<PartyFields, 'name'>>;
  /** The current balance, with the sign of `openingBalancePaise`. */
  balancePaise?: number;
  /** The current balance, when the file gives its direction: positive when the party owes the shop. */
  receivablePaise?: number;
}
