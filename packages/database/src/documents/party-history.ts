import { getSortKey, type BusinessDate, type DocumentDraft, type DocumentLine } from '@pos/domain';
import { sql } from 'kysely';
import { getRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';
import type { DocumentSummary } from './get-document.ts';

const RECENT_BILL_COUNT = 200;

/** Returns the product's line on the latest of the party's recent bills that has it. */
export async function findLastBilledLine(
  executor: Executor,
  partyId: string,
  productId: string,
): Promise<{ line: DocumentLine; date: BusinessDate } | null> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM (
      SELECT id, date, createdAt FROM ledgerEntries WHERE partyId = ${partyId} AND kind IN ('invoice', 'purchase')
      ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${RECENT_BILL_COUNT}
    ) AS bill
    WHERE EXISTS (SELECT 1 FROM documentLines WHERE documentId = bill.id AND +productId = ${productId})
    ORDER BY date DESC, createdAt DESC, id DESC LIMIT 1`.execute(executor);
  if (!rows[0]) return null;
  const { lines, date } = await getRecord(executor, 'document', rows[0].id);
  const line = lines.find((candidate) => candidate.productId === productId);
  return line ? { line, date } : null;
}

/** Returns another active purchase from the draft's supplier that has the same bill number. */
export async function findRepeatedPurchase(
  executor: Executor,
  {
    partyId,
    supplierBillNumber,
    replacesDocumentId,
  }: Pick<DocumentDraft, 'partyId' | 'supplierBillNumber' | 'replacesDocumentId'>,
): Promise<DocumentSummary | null> {
  const purchase = await executor
    .selectFrom('documents')
    .selectAll()
    .where('supplierBillKey', '=', getSortKey(supplierBillNumber))
    .where('partyId', '=', partyId)
    .where('isCancelled', '=', 0)
    .where('id', 'is not', replacesDocumentId)
    .executeTakeFirst();
  return purchase ?? null;
}
