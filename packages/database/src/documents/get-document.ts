import { DomainError, type BusinessDocument, type DocumentType } from '@pos/domain';
import type { Selectable } from 'kysely';
import { findRecords, getRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';
import type { DocumentTables } from './tables.ts';

export type DocumentSummary = Selectable<DocumentTables['documents']>;

/** A document as it was saved, with its current status and outstanding amount. */
export interface DocumentWithSummary {
  document: BusinessDocument;
  summary: DocumentSummary;
}

/** Throws `recordNotFound`. */
export async function getDocument(executor: Executor, id: string): Promise<DocumentWithSummary> {
  const document = await getRecord(executor, 'document', id);
  const summary = await executor.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { document, summary };
}

/** Throws `documentCancelled`, or `invalidInput` when the document's type is not in `expectedTypes`. */
export async function getActiveDocument(
  executor: Executor,
  id: string,
  expectedTypes: readonly DocumentType[],
): Promise<DocumentWithSummary> {
  const { document, summary } = await getDocument(executor, id);
  if (!expectedTypes.includes(document.type)) {
    const description = `Document ${id} has type ${document.type}, expected ${expectedTypes.join(' or ')}`;
    throw new DomainError({ code: 'invalidInput', description });
  }
  if (summary.isCancelled) throw new DomainError({ code: 'documentCancelled', number: document.number });
  return { document, summary };
}

/** Lists the returns and notes that cite the bill `billId` and are not cancelled. */
export async function listActiveNotes(executor: Executor, billId: string): Promise<BusinessDocument[]> {
  const rows = await executor
    .selectFrom('documents')
    .select('id')
    .where('citedDocumentId', '=', billId)
    .where('isCancelled', '=', 0)
    .execute();
  return findRecords(
    executor,
    'document',
    rows.map((row) => row.id),
  );
}
