import { createSearchText, formatItemName, getBarcodeKey, getSortKey, type Product } from '@pos/domain';
import { sql } from 'kysely';
import { createValueList, deleteSearchRows, insertRows, insertSearchRows, type Executor } from '../sql/index.ts';
import { getLowStockSql } from '../stock/tables.ts';

function createNameRow(product: Product) {
  return {
    id: product.id,
    sortKey: getSortKey(product.name),
    searchText: createSearchText([formatItemName(product, 'en'), product.sku, product.barcode].join(' ')),
  };
}

function createProductRow(product: Product) {
  return {
    ...createNameRow(product),
    categoryId: product.categoryId,
    barcodeKey: product.barcode && getBarcodeKey(product.barcode),
    skuKey: product.sku && getBarcodeKey(product.sku),
    hasGstRate: product.gstRateBasisPoints === null ? 0 : 1,
    purchasePricePaise: product.purchasePricePaise,
    reorderLevelMilli: product.isService ? null : product.reorderLevelMilli,
  } as const;
}

export async function projectProducts(executor: Executor, products: Product[]): Promise<void> {
  const productIds = createValueList(products.map((product) => product.id));
  const previousRows = await executor.deleteFrom('products').where('id', 'in', productIds).returning('id').execute();
  await deleteSearchRows(executor, 'productSearch', previousRows);
  await executor.deleteFrom('archivedProducts').where('id', 'in', productIds).execute();

  const rows = products.filter((product) => !product.archived).map(createProductRow);
  await insertRows(executor, 'products', rows);
  await insertSearchRows(executor, 'productSearch', rows);
  await insertRows(executor, 'archivedProducts', products.filter((product) => product.archived).map(createNameRow));
  await sql`UPDATE products SET isLowStock = 1 WHERE id IN ${productIds}
    AND (SELECT ${sql.raw(getLowStockSql('productStock'))} FROM productStock WHERE productId = products.id)`.execute(
    executor,
  );
}
