/** The rows of append-only records other than documents. Field names are the wire format of docs/sync-api.md. */
import {
  getPaymentDirection,
  type Expense,
  type Payment,
  type PaymentEntry,
  type ShopEvent,
  type StockAdjustment,
} from '@pos/domain';
import { convertToRupees, convertToUnits, formatTimestamp, type TableRow } from './row-values.ts';

type PaymentDetails = PaymentEntry & Pick<Payment, 'partyId' | 'partyType' | 'date'>;

export function createPaymentRow(payment: PaymentDetails, documentId: string | null, cancelled: boolean): TableRow {
  const { id, partyId, kind, mode, date } = payment;
  const direction = getPaymentDirection(kind, payment.partyType);
  return {
    table: 'Payment',
    row: {
      id,
      partyId,
      documentId,
      kind,
      direction,
      mode,
      amount: convertToRupees(payment.amountPaise),
      date,
      ref: payment.reference,
      cancelled,
    },
  };
}

export function createStockAdjustmentRows({
  id,
  productId,
  stockDeltaMilli,
  reason,
  createdAt,
}: StockAdjustment): TableRow[] {
  const row = {
    id,
    productId,
    qtyDelta: convertToUnits(stockDeltaMilli),
    reason: reason === 'opening' ? 'opening' : 'adjustment',
    docId: null,
    at: formatTimestamp(createdAt),
  };
  return [{ table: 'StockMove', row }];
}

export function createExpenseRows(
  { id, category, amountPaise, gstPaise, mode, date, note }: Expense,
  cancelled: boolean,
): TableRow[] {
  return [
    {
      table: 'Expense',
      row: {
        id,
        category,
        amount: convertToRupees(amountPaise),
        gstAmount: convertToRupees(gstPaise),
        mode,
        date,
        note,
        cancelled,
      },
    },
  ];
}

export function createEventRows({ id, createdAt, details }: ShopEvent): TableRow[] {
  if (details.type !== 'reminder') return [];
  return [
    {
      table: 'Reminder',
      row: {
        id,
        partyId: details.partyId,
        channel: details.channel,
        sentAt: formatTimestamp(createdAt),
        body: details.body,
      },
    },
  ];
}
