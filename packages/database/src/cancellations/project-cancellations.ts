import type { Cancellation } from '@pos/domain';
import { refreshConvertedFlags } from '../documents/refresh-converted-flags.ts';
import { deleteLedgerEntries } from '../ledger/write-entries.ts';
import { createValueList, type Executor } from '../sql/index.ts';

/** A note that cites a cancelled document is cancelled with it. Payments stand until each is itself cancelled. */
export async function projectCancellations(executor: Executor, cancellations: Cancellation[]): Promise<void> {
  const targetIds = cancellations.map((cancellation) => cancellation.targetId);
  const targetList = createValueList(targetIds);

  const documents = await executor
    .updateTable('documents')
    .set({ isCancelled: 1 })
    .where((expression) =>
      expression.or([expression('id', 'in', targetList), expression('citedDocumentId', 'in', targetList)]),
    )
    .returning(['id', 'sourceDocumentId'])
    .execute();
  const documentIds = documents.map((document) => document.id);

  await executor.deleteFrom('documentLines').where('documentId', 'in', createValueList(documentIds)).execute();
  await refreshConvertedFlags(
    executor,
    documents.flatMap((document) => document.sourceDocumentId ?? []),
  );
  await deleteLedgerEntries(executor, [...targetIds, ...documentIds]);
  await executor.deleteFrom('expenses').where('id', 'in', targetList).execute();
}
