import { getCancellationId, isBillType, type Cancellation } from '@pos/domain';
import { listSettlementEntries, type DescribedEntry } from '../ledger/list-entries.ts';
import { findRecord } from '../records/read-records.ts';
import { createValueList, type Executor } from '../sql/index.ts';
import { getDocument, type DocumentSummary, type DocumentWithSummary } from './get-document.ts';

export interface DocumentDetail extends DocumentWithSummary {
  cancellation: Cancellation | null;
  /** From the oldest: the payments and refunds that cite a bill, or the refunds made with a note. */
  payments: DescribedEntry[];
  /** The documents that this one cites, converts or replaces, and those that do so to it. */
  linkedDocuments: DocumentSummary[];
}

export async function getDocumentDetail(executor: Executor, id: string): Promise<DocumentDetail> {
  const { document, summary } = await getDocument(executor, id);
  const entries = await listSettlementEntries(executor, document.settlementId);
  const earlierIds = [summary.citedDocumentId, summary.sourceDocumentId, summary.replacesDocumentId];
  const linkedDocuments = await executor
    .selectFrom('documents')
    .selectAll()
    .where((expression) =>
      expression.or([
        expression('id', 'in', createValueList(earlierIds.filter((earlierId) => earlierId !== null))),
        expression.or({ citedDocumentId: id, sourceDocumentId: id, replacesDocumentId: id }),
      ]),
    )
    .orderBy('createdAt')
    .execute();
  return {
    document,
    summary,
    cancellation: await findRecord(executor, 'cancellation', getCancellationId(id)),
    payments: entries
      .filter((entry) => entry.mode !== null && (isBillType(document.type) || entry.documentId === id))
      .reverse(),
    linkedDocuments,
  };
}
