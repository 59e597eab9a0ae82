import {
  DOCUMENT_TYPES,
  isBillType,
  isSaleType,
  type BusinessDate,
  type DateRange,
  type DocumentType,
} from '@pos/domain';
import { sql } from 'kysely';
import { createPage, createValueList, PAGE_SIZE, sumColumn, type Executor, type Page } from '../sql/index.ts';
import type { DocumentSummary } from './get-document.ts';
import { searchDocumentIds } from './search-documents.ts';

export type DocumentCursor = Pick<DocumentSummary, 'date' | 'createdAt' | 'id'>;

const BILL_STATUS_FILTERS = ['unpaid', 'partPaid', 'dueToday', 'overdue', 'paid'] as const;
export const STATUS_FILTERS = [...BILL_STATUS_FILTERS, 'converted', 'cancelled'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface DocumentFilter {
  searchText?: string;
  type?: DocumentType | null;
  status?: { name: StatusFilter; today: BusinessDate } | null;
  range?: DateRange | null;
  /** Omits the documents of suppliers, which show costs. */
  isSalesOnly?: boolean;
  omitsCancelled?: boolean;
}

/** Each condition repeats the literal WHERE clause of its partial index, or SQLite would not use it. */
function getStatusCondition(name: StatusFilter, today: BusinessDate) {
  return {
    unpaid: sql<boolean>`outstandingPaise > 0 AND status = 'final'`,
    partPaid: sql<boolean>`status = 'partPaid'`,
    dueToday: sql<boolean>`outstandingPaise > 0 AND dueDate = ${today}`,
    overdue: sql<boolean>`outstandingPaise > 0 AND +dueDate < ${today}`,
    paid: sql<boolean>`status = 'paid'`,
    converted: sql<boolean>`isConverted AND status = 'converted'`,
    cancelled: sql<boolean>`isCancelled`,
  }[name];
}

/** Most documents are invoices, so the unary plus keeps those on an index that is in date order. */
function getTypeCondition(type: DocumentType) {
  return type === 'invoice' ? sql<boolean>`+type = 'invoice'` : sql<boolean>`type != 'invoice' AND type = ${type}`;
}

/** Lists documents from the newest. */
export async function listDocuments(
  executor: Executor,
  { searchText = '', type, status, range, isSalesOnly, omitsCancelled }: DocumentFilter = {},
  cursor: DocumentCursor | null = null,
): Promise<Page<DocumentSummary, DocumentCursor>> {
  const needsBill = BILL_STATUS_FILTERS.some((name) => name === status?.name);
  if (needsBill && type && !isBillType(type)) return { items: [], nextCursor: null };

  const newestDocuments = executor
    .selectFrom('documents')
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE);
  let query = newestDocuments;
  if (type) query = query.where(getTypeCondition(type));
  if (status) query = query.where(getStatusCondition(status.name, status.today));
  if (omitsCancelled) query = query.where('isCancelled', '=', 0);
  if (isSalesOnly) query = query.where(sql`+type`, 'in', DOCUMENT_TYPES.filter(isSaleType));
  if (range) query = query.where('date', '>=', range.startDate);
  if (cursor)
    query = query.where(sql<boolean>`(date, createdAt, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`);
  else if (range) query = query.where('date', '<=', range.endDate);
  if (searchText.trim() !== '')
    query = query.where('id', 'in', createValueList(await searchDocumentIds(executor, query, searchText)));
  // `documents_open` covers a query of ids, so SQLite skips the bills that are not yet due without reading their rows.
  else if (status?.name === 'overdue') query = newestDocuments.where('id', 'in', query.select('id'));

  const rows = await query.selectAll().execute();
  return createPage(rows, ({ date, createdAt, id }) => ({ date, createdAt, id }));
}

/** Returns the total of the documents of `type` in `range` that are not cancelled. */
export async function sumDocumentTotals(executor: Executor, type: DocumentType, range: DateRange): Promise<number> {
  const { totalPaise } = await executor
    .selectFrom('dailyDocumentTotals')
    .select(sumColumn('totalPaise'))
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .where('type', '=', type)
    .executeTakeFirstOrThrow();
  return totalPaise;
}
