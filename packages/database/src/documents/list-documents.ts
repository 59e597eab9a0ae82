import { sql, type Selectable } from 'kysely';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import type { DocumentTables } from './tables.ts';

export type DocumentSummary = Selectable<DocumentTables['documents']>;
export type DocumentCursor = Pick<DocumentSummary, 'date' | 'createdAt' | 'id'>;

/** Lists documents from the newest. */
export async function listDocuments(
  executor: Executor,
  cursor: DocumentCursor | null = null,
): Promise<Page<DocumentSummary, DocumentCursor>> {
  let query = executor.selectFrom('documents').selectAll();
  if (cursor)
    query = query.where(sql<boolean>`(date, createdAt, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`);
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return createPage(rows, ({ date, createdAt, id }) => ({ date, createdAt, id }));
}
