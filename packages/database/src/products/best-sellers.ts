import { businessDateSchema, idSchema, type BusinessDate } from '@pos/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database.ts';
import { defineSetting, readSetting, saveSetting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';

// A fixed number of invoices keeps the ranking's cost independent of the shop's history.
const RANKED_INVOICE_COUNT = 1000;
const MAX_BEST_SELLER_COUNT = 200;

const BEST_SELLERS_SETTING = defineSetting(
  'bestSellers',
  z.object({ date: businessDateSchema, productIds: z.array(idSchema) }).nullable(),
  null,
);

async function rankProducts(executor: Executor, today: BusinessDate): Promise<string[]> {
  const { rows } = await sql<{ productId: string }>`
    SELECT productId FROM (
      SELECT id FROM documents WHERE date < ${today} AND +type = 'invoice'
      ORDER BY date DESC, createdAt DESC LIMIT ${RANKED_INVOICE_COUNT}
    ) AS invoice
    CROSS JOIN documentLines ON documentId = invoice.id
    WHERE productId IS NOT NULL
    GROUP BY productId ORDER BY count(*) DESC, productId LIMIT ${MAX_BEST_SELLER_COUNT}`.execute(executor);
  return rows.map((row) => row.productId);
}

/** Returns the products that were on the most recent invoices before `today`. The first call of a day fixes the order. */
export async function getBestSellerIds(database: Database, today: BusinessDate): Promise<string[]> {
  const savedRanking = await readSetting(database.executor, BEST_SELLERS_SETTING);
  if (savedRanking?.date === today) return savedRanking.productIds;
  const productIds = await rankProducts(database.executor, today);
  await saveSetting(database, BEST_SELLERS_SETTING, { date: today, productIds });
  return productIds;
}
