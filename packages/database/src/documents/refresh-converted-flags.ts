import { sql } from 'kysely';
import { createValueList, type Executor } from '../sql/index.ts';

/** A quotation or purchase order is converted while a document that is not cancelled names it as its source. */
export async function refreshConvertedFlags(executor: Executor, documentIds: readonly string[]): Promise<void> {
  if (documentIds.length === 0) return;
  await sql`UPDATE documents SET isConverted = EXISTS (
      SELECT 1 FROM documents AS result WHERE result.sourceDocumentId = documents.id AND NOT result.isCancelled
    ) WHERE id IN ${createValueList(documentIds)}`.execute(executor);
}
