import { documentDraftSchema, DomainError, type DocumentDraft } from '@pos/domain';
import type { Executor } from '../sql/index.ts';
import { resolveDraft } from './resolve-draft.ts';

export interface DraftSummary {
  draft: DocumentDraft;
  partyName: string | null;
  totalPaise: number;
}

function parseDraft(data: string): DocumentDraft {
  return documentDraftSchema.parse(JSON.parse(data));
}

/** Throws `recordNotFound`. */
export async function getDraft(executor: Executor, id: string): Promise<DocumentDraft> {
  const row = await executor.selectFrom('drafts').select('data').where('id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError({ code: 'recordNotFound', recordType: 'draft', id });
  return parseDraft(row.data);
}

/** Lists drafts from the one edited last. */
export async function listDrafts(executor: Executor): Promise<DocumentDraft[]> {
  const rows = await executor.selectFrom('drafts').select('data').orderBy('updatedAt', 'desc').execute();
  return rows.map((row) => parseDraft(row.data));
}

export async function listDraftSummaries(executor: Executor): Promise<DraftSummary[]> {
  const summaries = [];
  for (const draft of await listDrafts(executor)) {
    const { party, totals } = await resolveDraft(executor, draft);
    summaries.push({ draft, partyName: party?.name ?? null, totalPaise: totals.totalPaise });
  }
  return summaries;
}
