/** Each phone checks limits against its own records, so their merge can exceed one. */
import {
  addToDate,
  getLineRemainders,
  type BusinessDate,
  type BusinessDocument,
  type StockedProduct,
} from '@pos/domain';
import { sql } from 'kysely';
import { listActiveNotes } from '../documents/index.ts';
import { findProducts } from '../products/index.ts';
import { getRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

const MAX_PRODUCT_COUNT = 5;
const CHECKED_DAY_COUNT = 45;

/** Returns the first few products whose stock is negative. */
export async function listOversoldProducts(executor: Executor): Promise<StockedProduct[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM products
    WHERE isLowStock = 1 AND (SELECT stockMilli FROM productStock WHERE productId = products.id) < 0
    ORDER BY sortKey, id LIMIT ${MAX_PRODUCT_COUNT}`.execute(executor);
  return findProducts(
    executor,
    rows.map((row) => row.id),
  );
}

/** Returns the bills with a recent note, whose notes together credit more of a line than it had. */
export async function listOverReturnedBills(executor: Executor, today: BusinessDate): Promise<BusinessDocument[]> {
  const { rows } = await sql<{ billId: string }>`
    SELECT DISTINCT citedDocumentId AS billId FROM documents AS note
    WHERE type != 'invoice' AND type IN ('return', 'creditNote', 'purchaseReturn')
      AND date >= ${addToDate(today, { days: -CHECKED_DAY_COUNT })}
      AND EXISTS (SELECT 1 FROM documents WHERE citedDocumentId = note.citedDocumentId AND id != note.id)`.execute(
    executor,
  );

  const bills = [];
  for (const { billId } of rows) {
    const bill = await getRecord(executor, 'document', billId);
    const remainders = getLineRemainders(bill, await listActiveNotes(executor, billId));
    if (remainders.some(({ quantityMilli, totalPaise }) => quantityMilli < 0 || totalPaise < 0)) bills.push(bill);
  }
  return bills;
}
