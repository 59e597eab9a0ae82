/** The rows of a document. Field names are the wire format of docs/sync-api.md. */
import {
  DOCUMENT_TYPE_RULES,
  getTaxPaise,
  type BusinessDocument,
  type DocumentLine,
  type DocumentStatus,
  type DocumentType,
} from '@pos/domain';
import { createPaymentRow } from './entry-rows.ts';
import { convertToPercent, convertToRupees, convertToUnits, formatTimestamp, type TableRow } from './row-values.ts';

const STOCK_MOVE_REASONS: Partial<Record<DocumentType, string>> = { invoice: 'sale', purchase: 'purchase' };

export interface DocumentState {
  status: DocumentStatus;
  outstandingPaise: number;
}

function createHeaderRow(document: BusinessDocument & DocumentState): TableRow {
  const { id, type, number, date, dueDate, status, totals, notes, staffId } = document;
  const isPayable = DOCUMENT_TYPE_RULES[type].balanceSign > 0 && status !== 'cancelled';
  const row = {
    id,
    type,
    number,
    partyId: document.party?.id ?? null,
    refDocId: document.citedDocument?.id ?? document.replacesDocumentId ?? document.sourceDocumentId,
    date,
    dueDate,
    status,
    subTotal: convertToRupees(totals.subtotalPaise),
    discount: convertToRupees(totals.discountPaise),
    taxable: convertToRupees(totals.taxablePaise),
    cgst: convertToRupees(totals.cgstPaise),
    sgst: convertToRupees(totals.sgstPaise),
    igst: convertToRupees(totals.igstPaise),
    roundOff: convertToRupees(totals.roundOffPaise),
    total: convertToRupees(totals.totalPaise),
    paid: convertToRupees(isPayable ? Math.max(0, totals.totalPaise - document.outstandingPaise) : 0),
    notes,
    staffId,
  };
  return { table: 'Document', row };
}

/** A line's own id can recur in a copy of its document, so its rows are identified by position. */
function createLineRows(document: BusinessDocument & DocumentState, line: DocumentLine, lineIndex: number): TableRow[] {
  const id = `${document.id}:${lineIndex}`;
  const { productId, name, hsn, unit } = line;
  const lineRow = {
    id,
    documentId: document.id,
    productId,
    name,
    hsn,
    qty: convertToUnits(line.quantityMilli),
    unit,
    rate: convertToRupees(line.unitPricePaise),
    discountPct: convertToPercent(line.discountBasisPoints),
    gstRate: convertToPercent(line.gstRateBasisPoints),
    taxable: convertToRupees(line.taxablePaise),
    tax: convertToRupees(getTaxPaise(line)),
  };
  if (line.stockDeltaMilli === 0) return [{ table: 'DocLine', row: lineRow }];

  const stockMoveRow = {
    id,
    productId,
    qtyDelta: document.status === 'cancelled' ? 0 : convertToUnits(line.stockDeltaMilli),
    reason: STOCK_MOVE_REASONS[document.type] ?? 'return',
    docId: document.id,
    at: formatTimestamp(document.createdAt),
  };
  return [
    { table: 'DocLine', row: lineRow },
    { table: 'StockMove', row: stockMoveRow },
  ];
}

export function createDocumentRows(
  document: BusinessDocument & DocumentState,
  cancelledIds: ReadonlySet<string>,
): TableRow[] {
  const partyFields = {
    partyId: document.party?.id ?? null,
    partyType: DOCUMENT_TYPE_RULES[document.type].partyType,
    date: document.date,
  };
  return [
    createHeaderRow(document),
    ...document.lines.flatMap((line, lineIndex) => createLineRows(document, line, lineIndex)),
    ...document.payments.map((payment) => {
      const documentId = payment.settlementId === document.settlementId ? document.id : null;
      return createPaymentRow({ ...payment, ...partyFields }, documentId, cancelledIds.has(payment.id));
    }),
  ];
}
