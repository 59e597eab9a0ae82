import type { GstRegistration } from '../gst/index.ts';
import { calculateUnitPriceAmounts, getBarcodeKey, getSaleGstRate, type StockedProduct } from '../products/index.ts';
import type { Category, ProductFields } from '../records/index.ts';
import { getSortKey } from '../search/index.ts';
import { processInChunks } from './chunks.ts';
import { hasChangedFields, type ImportPlan } from './import-plan.ts';
import type { ProductImportRow } from './import-rows.ts';
import { matchProducts } from './match-products.ts';
import { mergeProductRow, mergeProductStock, type ProductImportOptions } from './merge-product-row.ts';

/** The products and categories that are not archived. */
export interface Catalogue {
  products: StockedProduct[];
  categories: Category[];
  registration: GstRegistration;
}

export interface ProductChange {
  previous: StockedProduct | null;
  fields: ProductFields;
  /** A category to create, which then replaces `fields.categoryId`. */
  newCategoryName: string | null;
  /** The stock after the import, or null when it is not tracked. */
  stockMilli: number | null;
}

export type ProductImportPlan = ImportPlan<ProductChange, 'name' | 'unit' | 'barcode' | 'salePrice'>;

function isAboveMrp(fields: ProductFields, registration: GstRegistration): boolean {
  const { salePricePaise: unitPricePaise, mrpPaise, taxInclusive } = fields;
  if (unitPricePaise === null || mrpPaise === null) return false;
  if (taxInclusive) return unitPricePaise > mrpPaise;
  const gstRateBasisPoints = getSaleGstRate(fields, registration);
  return calculateUnitPriceAmounts({ unitPricePaise, gstRateBasisPoints, taxInclusive }).totalPaise > mrpPaise;
}

export async function planProductImport(
  rows: readonly ProductImportRow[],
  { products, categories, registration }: Catalogue,
  options: ProductImportOptions,
): Promise<ProductImportPlan> {
  const plan: ProductImportPlan = { changes: [], unchangedCount: 0, problems: [] };
  const matches = await matchProducts(rows, products);
  const categoryIds = new Map(categories.map(({ id, name }) => [getSortKey(name), id]));
  const barcodeOwners = new Map(
    products.map((product) => [product.barcode && getBarcodeKey(product.barcode), product]),
  );

  function planRow(row: ProductImportRow, previous: StockedProduct | null) {
    const { rowNumber, categoryName } = row;
    const fields = mergeProductRow(row, previous, registration, options);

    // The row's prices and stock are in its own unit, so none of it can be used.
    if (previous && previous.stockMilli !== null && fields.unit !== previous.unit) {
      plan.problems.push({ rowNumber, field: 'unit', code: 'stockUnitLocked' });
      return;
    }
    const barcodeOwner = fields.barcode && barcodeOwners.get(getBarcodeKey(fields.barcode));
    if (barcodeOwner && barcodeOwner !== previous && fields.barcode !== previous?.barcode) {
      plan.problems.push({ rowNumber, field: 'barcode', code: 'duplicateBarcode' });
      fields.barcode = previous?.barcode ?? null;
    }
    if (previous && previous.id !== row.id && getSortKey(previous.name) !== getSortKey(fields.name)) {
      plan.problems.push({ rowNumber, field: 'name', code: 'renamed' });
    }
    if (isAboveMrp(fields, registration)) plan.problems.push({ rowNumber, field: 'salePrice', code: 'priceAboveMrp' });

    const categoryId = categoryName && categoryIds.get(getSortKey(categoryName));
    if (categoryId) fields.categoryId = categoryId;
    const newCategoryName = categoryName && !categoryId ? categoryName : null;
    const stockMilli = fields.isService ? null : mergeProductStock(row, previous, options);

    const isChanged =
      !previous || newCategoryName || stockMilli !== previous.stockMilli || hasChangedFields(previous, fields);
    if (isChanged) plan.changes.push({ previous, fields, newCategoryName, stockMilli });
    else plan.unchangedCount++;
  }

  await processInChunks([...rows.entries()], {}, (entries) => {
    for (const [rowIndex, row] of entries) planRow(row, matches[rowIndex] ?? null);
  });
  return plan;
}
