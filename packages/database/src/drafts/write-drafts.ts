import { documentDraftSchema, getDraftPermission, parseInput, type DocumentDraft } from '@pos/domain';
import { sql } from 'kysely';
import { runCommand, type Command, type CommandContext, type DeviceContext } from '../commands/index.ts';
import { refreshConvertedFlags } from '../documents/refresh-converted-flags.ts';

type DraftWriter = Pick<Command, 'executor' | 'publishChange' | 'timestamp'>;

/** A draft that has been finalized is not stored again. */
export async function writeDraft(
  { executor, publishChange, timestamp }: DraftWriter,
  draft: DocumentDraft,
): Promise<void> {
  const data = JSON.stringify(parseInput(documentDraftSchema, draft));
  await sql`REPLACE INTO drafts (id, sourceDocumentId, replacesDocumentId, updatedAt, data)
    SELECT ${draft.id}, ${draft.sourceDocumentId}, ${draft.replacesDocumentId}, ${timestamp}, ${data}
    WHERE NOT EXISTS (SELECT 1 FROM documentRecords WHERE id = ${draft.id})`.execute(executor);
  publishChange('drafts');
}

/** Call it after adding or removing `draft`, which decides whether its source is converted. */
export async function refreshSource(command: Command, draft: DocumentDraft): Promise<void> {
  if (draft.sourceDocumentId === null) return;
  await refreshConvertedFlags(command.executor, [draft.sourceDocumentId]);
  command.publishChange('documents');
}

export async function removeDraft(command: Command, draft: DocumentDraft): Promise<void> {
  await command.executor.deleteFrom('drafts').where('id', '=', draft.id).execute();
  command.publishChange('drafts');
  await refreshSource(command, draft);
}

export function saveDraft({ database, clock }: DeviceContext, draft: DocumentDraft): Promise<void> {
  return database.runTransaction((transaction) =>
    writeDraft({ ...transaction, timestamp: clock.getTimestamp() }, draft),
  );
}

export function deleteDraft(context: CommandContext, draft: DocumentDraft): Promise<void> {
  return runCommand(context, getDraftPermission(draft.type), (command) => removeDraft(command, draft));
}
