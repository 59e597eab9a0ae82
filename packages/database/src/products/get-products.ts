import { DomainError, getBarcodeKey, type StockedProduct } from '@pos/domain';
import { sql } from 'kysely';
import { parseRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';
import { getLatestCostSql } from './unit-cost.ts';

interface StockedProductRow {
  data: string;
  stockMilli: number | null;
  latestCostPaise: number | null;
}

const FIND_PRODUCTS_STATEMENT = `
  SELECT product.data,
    (SELECT stockMilli FROM productStock WHERE productId = product.id AND stockEntryCount > 0) AS stockMilli,
    ${getLatestCostSql('product.id')} AS latestCostPaise
  FROM json_each(?) AS requested JOIN productRecords AS product ON product.id = requested.value
  ORDER BY requested.rowid`;

/** Returns products, archived ones included, in the order of `ids`. Omits the ids that do not exist. */
export async function findProducts(executor: Executor, ids: readonly string[]): Promise<StockedProduct[]> {
  const rows = await executor.executeSql<StockedProductRow>(FIND_PRODUCTS_STATEMENT, [JSON.stringify(ids)]);
  return rows.map(({ data, stockMilli, latestCostPaise }) => {
    const product = parseRecord<'product'>(data);
    return Object.assign(product, {
      stockMilli: product.isService ? null : stockMilli,
      unitCostPaise: latestCostPaise ?? product.purchasePricePaise,
    });
  });
}

export async function getProductsById(
  executor: Executor,
  ids: readonly string[],
): Promise<Map<string, StockedProduct>> {
  const products = await findProducts(executor, ids);
  return new Map(products.map((product) => [product.id, product]));
}

/** Throws `recordNotFound`. */
export async function getProduct(executor: Executor, id: string): Promise<StockedProduct> {
  const [product] = await findProducts(executor, [id]);
  if (!product) throw new DomainError({ code: 'recordNotFound', recordType: 'product', id });
  return product;
}

/** Matches a whole barcode or SKU. Two phones can each give the same code to a product, so several may match. */
export async function findProductsByCode(executor: Executor, code: string): Promise<StockedProduct[]> {
  const key = getBarcodeKey(code);
  // A UNION reads only the two indexes, where an OR would also read the table.
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM products WHERE barcodeKey = ${key} UNION SELECT id FROM products WHERE skuKey = ${key}`.execute(
    executor,
  );
  return findProducts(
    executor,
    rows.map((row) => row.id),
  );
}
