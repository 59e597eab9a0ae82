import { B2CL_THRESHOLD_PAISE } from '@pos/domain';
import type { Database } from '../../database.ts';
import type { Executor } from '../../sql/index.ts';
import { LINE_SUMMARIES, TAX_AMOUNT_COLUMNS } from './line-summaries.ts';
import { createAddStatements } from './line-summary.ts';

/** A sale waits for at most one batch. */
const BATCH_SIZE = 500;

/** Each takes a JSON array of document ids. */
const ADD_LINES_STATEMENTS = [
  ...LINE_SUMMARIES.flatMap(createAddStatements),
  `INSERT INTO stockLines
  SELECT productId, date, createdAt, documentId, lineIndex, stockDeltaMilli FROM documentLines
  WHERE documentId IN (SELECT value FROM json_each(?)) AND stockDeltaMilli != 0`,
];

// Replication can rewrite a record under a new sequence. The conflict clause keeps it from counting twice.
const ADD_DOCUMENTS_STATEMENT = `
  INSERT INTO reportDocuments
  SELECT date, id, type, type IN ('invoice', 'return', 'creditNote'), isCancelled, number, sequenceNumber, partyName,
    data ->> '$.party.gstin', data ->> '$.supplierBill.number', data ->> '$.supplierBill.date',
    data ->> '$.shop.registration', data ->> 'placeOfSupplyStateCode', data ->> 'isIntraState',
    CASE
      WHEN data ->> '$.party.gstin' IS NOT NULL THEN 'b2b'
      WHEN data ->> 'isIntraState' THEN 'b2cs'
      WHEN coalesce(data ->> '$.citedDocument.totalPaise', totalPaise) > ${B2CL_THRESHOLD_PAISE} THEN 'b2cl'
      ELSE 'b2cs'
    END,
    ${TAX_AMOUNT_COLUMNS.map((column) => `iif(type IN ('invoice', 'purchase'), 1, -1) * (data ->> '$.totals.${column}')`).join()}
  FROM documentRecords CROSS JOIN documents USING (id)
  WHERE sequence > ? AND sequence <= ? AND type NOT IN ('quotation', 'purchaseOrder')
  ON CONFLICT DO NOTHING RETURNING id`;

async function readSequences(executor: Executor) {
  const { sequence, latestSequence } = await executor
    .selectFrom('summaryCursor')
    .select((expression) => [
      'sequence',
      expression
        .selectFrom('documentRecords')
        .select(({ fn }) => fn.max('documentRecords.sequence').as('sequence'))
        .as('latestSequence'),
    ])
    .executeTakeFirstOrThrow();
  return { sequence, pendingCount: (latestSequence ?? 0) - sequence };
}

/** Returns the number of records that are still pending. `executor` must be that of a transaction. */
export async function addSummaryBatch(executor: Executor, maxBatchSize: number): Promise<number> {
  const { sequence, pendingCount } = await readSequences(executor);
  if (pendingCount === 0) return 0;
  const batchSize = Math.min(maxBatchSize, pendingCount);
  const rows = await executor.executeSql<{ id: string }>(ADD_DOCUMENTS_STATEMENT, [sequence, sequence + batchSize]);
  const documentIds = JSON.stringify(rows.map((row) => row.id));
  for (const statement of ADD_LINES_STATEMENTS) await executor.executeSql(statement, [documentIds]);
  await executor
    .updateTable('summaryCursor')
    .set({ sequence: sequence + batchSize })
    .execute();
  return pendingCount - batchSize;
}

/** Adds the documents saved or pulled since the last call. Calls may overlap. `onProgress` receives 0 to 1. */
export async function updateSummaries(database: Database, onProgress?: (fraction: number) => void): Promise<void> {
  const { pendingCount: initialCount } = await readSequences(database.executor);
  let pendingCount = initialCount;
  while (pendingCount > 0) {
    pendingCount = await database.runTransaction(({ executor }) => addSummaryBatch(executor, BATCH_SIZE));
    if (pendingCount > 0) onProgress?.(1 - pendingCount / initialCount);
  }
}

/**
 * Runs `query` in a transaction in which the summaries include every document, so that they agree with the
 * projections even while sales are saved or pulled.
 */
export async function readSummaries<Result>(
  database: Database,
  query: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  await updateSummaries(database);
  return database.runTransaction(async ({ executor }) => {
    await addSummaryBatch(executor, Infinity);
    return query(executor);
  });
}
