import { getSortKey, type ProductImportRow } from '@pos/domain';
import type { RowReader } from '../row-reader.ts';
import type { ProductImportField } from './product-columns.ts';

/**
 * myBillBook's stock summary has a row for each batch of a product. Returns a function that adds the stock of a later
 * batch to the product's first row, and returns whether it did.
 */
export function createBatchMerger() {
  const firstRowsByKey = new Map<string, ProductImportRow>();

  return (reader: RowReader<ProductImportField>, row: ProductImportRow): boolean => {
    if (reader.getHeading('batch') === '') return false;
    const { packSize, unit, sku, barcode } = row.fields;
    const key = JSON.stringify([getSortKey(row.name), row.variant, packSize, unit, sku, barcode]);
    const firstRow = firstRowsByKey.get(key);
    if (!firstRow) {
      firstRowsByKey.set(key, row);
      return false;
    }
    if (row.stockMilli !== undefined) firstRow.stockMilli = (firstRow.stockMilli ?? 0) + row.stockMilli;
    reader.reportProblem('batch', 'batchMerged');
    return true;
  };
}
