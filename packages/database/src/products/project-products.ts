import { formatItemName, getBarcodeKey, getSearchWords, getSortKey, type Product } from '@pos/domain';
import { sql } from 'kysely';
import { createValueList, insertRows, type Executor } from '../sql/index.ts';
import { REFRESH_LOW_STOCK_STATEMENT } from '../stock/tables.ts';

function createProductRow(product: Product) {
  return {
    id: product.id,
    sortKey: getSortKey(product.name),
    searchText: getSearchWords([formatItemName(product, 'en'), product.sku, product.barcode].join(' ')).join(' '),
    categoryId: product.categoryId,
    barcodeKey: product.barcode && getBarcodeKey(product.barcode),
    skuKey: product.sku && getBarcodeKey(product.sku),
    hasGstRate: product.gstRateBasisPoints === null ? 0 : 1,
    reorderLevelMilli: product.isService ? null : product.reorderLevelMilli,
  } as const;
}

export async function projectProducts(executor: Executor, products: Product[]): Promise<void> {
  const productIds = createValueList(products.map((product) => product.id));
  await executor.deleteFrom('products').where('id', 'in', productIds).execute();
  await insertRows(executor, 'products', products.filter((product) => !product.archived).map(createProductRow));
  await sql`${sql.raw(REFRESH_LOW_STOCK_STATEMENT)} AND id IN ${productIds}`.execute(executor);
}
