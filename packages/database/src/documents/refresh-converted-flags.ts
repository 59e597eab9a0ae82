import { sql } from 'kysely';
import { createValueList, type Executor } from '../sql/index.ts';

/** A quotation or purchase order is converted while an active document, or the draft of a new one, has it as source. */
export async function refreshConvertedFlags(executor: Executor, documentIds: readonly string[]): Promise<void> {
  if (documentIds.length === 0) return;
  await sql`UPDATE documents SET isConverted = EXISTS (
      SELECT 1 FROM documents AS result WHERE result.sourceDocumentId = documents.id AND NOT result.isCancelled
    ) OR EXISTS (
    SELECT 1 FROM drafts WHERE drafts.sourceDocumentId = documents.id AND drafts.replacesDocumentId IS NULL
  ) WHERE id IN ${createValueList(documentIds)}`.execute(executor);
}
