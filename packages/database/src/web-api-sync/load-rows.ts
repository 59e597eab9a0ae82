import { findCancelledIds } from '../cancellations/queries.ts';
import { findParties } from '../parties/get-parties.ts';
import { findProducts } from '../products/get-products.ts';
import { findRecords, parseRecord } from '../records/read-records.ts';
import { createValueList, type Executor } from '../sql/index.ts';
import { createDocumentRows } from './rows/document-rows.ts';
import { createEventRows, createExpenseRows, createPaymentRow, createStockAdjustmentRows } from './rows/entry-rows.ts';
import {
  createCategoryRows,
  createPartyRows,
  createProductRows,
  createShopRows,
  createStaffRows,
} from './rows/master-rows.ts';
import type { TableRow } from './rows/row-values.ts';
import type { WebApiRecordType } from './tables.ts';

type RowLoader = (executor: Executor, ids: string[]) => Promise<Map<string, TableRow[]>>;

function mapRowsById<Item extends { id: string }>(items: Item[], createRows: (item: Item) => TableRow[]) {
  return new Map(items.map((item) => [item.id, createRows(item)]));
}

const loadDocumentRows: RowLoader = async (executor, ids) => {
  const rows = await executor
    .selectFrom('documents')
    .innerJoin('documentRecords', 'documentRecords.id', 'documents.id')
    .select(['data', 'status', 'outstandingPaise'])
    .where('documents.id', 'in', createValueList(ids))
    .execute();
  const documents = rows.map(({ data, ...state }) => ({ ...parseRecord<'document'>(data), ...state }));
  const cancelledIds = await findCancelledIds(
    executor,
    documents.flatMap((document) => document.payments.map((payment) => payment.id)),
  );
  return mapRowsById(documents, (document) => createDocumentRows(document, cancelledIds));
};

const loadPaymentRows: RowLoader = async (executor, ids) => {
  const payments = await findRecords(executor, 'payment', ids);
  const cancelledIds = await findCancelledIds(executor, ids);
  const settlementIds = createValueList(payments.map((payment) => payment.settlementId));
  const citedDocuments = await executor.selectFrom('documents').select('id').where('id', 'in', settlementIds).execute();
  const documentIds = new Set(citedDocuments.map((document) => document.id));
  return mapRowsById(payments, (payment) => [
    createPaymentRow(
      payment,
      documentIds.has(payment.settlementId) ? payment.settlementId : null,
      cancelledIds.has(payment.id),
    ),
  ]);
};

const loadExpenseRows: RowLoader = async (executor, ids) => {
  const cancelledIds = await findCancelledIds(executor, ids);
  return mapRowsById(await findRecords(executor, 'expense', ids), (expense) =>
    createExpenseRows(expense, cancelledIds.has(expense.id)),
  );
};

/** Each loader returns the current rows of the given records, by record id. Parents come before their children. */
export const ROW_LOADERS: Record<WebApiRecordType, RowLoader> = {
  shop: async (executor, ids) => mapRowsById(await findRecords(executor, 'shop', ids), createShopRows),
  staff: async (executor, ids) => mapRowsById(await findRecords(executor, 'staff', ids), createStaffRows),
  category: async (executor, ids) => mapRowsById(await findRecords(executor, 'category', ids), createCategoryRows),
  product: async (executor, ids) => mapRowsById(await findProducts(executor, ids), createProductRows),
  party: async (executor, ids) => mapRowsById(await findParties(executor, ids), createPartyRows),
  document: loadDocumentRows,
  payment: loadPaymentRows,
  stockAdjustment: async (executor, ids) =>
    mapRowsById(await findRecords(executor, 'stockAdjustment', ids), createStockAdjustmentRows),
  expense: loadExpenseRows,
  event: async (executor, ids) => mapRowsById(await findRecords(executor, 'event', ids), createEventRows),
};

export const WEB_API_RECORD_TYPES = Object.keys(ROW_LOADERS) as WebApiRecordType[];
