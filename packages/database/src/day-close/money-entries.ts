import {
  DOCUMENT_TYPE_RULES,
  getPaymentDirection,
  type BusinessDocument,
  type DayCloseTotal,
  type Expense,
  type PartyType,
  type Payment,
  type PaymentEntry,
} from '@pos/domain';

/** One movement of money. A cancellation cites it by `id`. */
export type MoneyEntry = DayCloseTotal & { id: string };

const CATEGORIES = {
  customer: { in: 'collections', out: 'refunds' },
  supplier: { in: 'supplierRefunds', out: 'supplierPayments' },
} as const;

function getPaymentEntries(
  { id, kind, mode, amountPaise }: PaymentEntry,
  partyType: PartyType,
  staffId: string,
): MoneyEntry[] {
  if (mode === null) return [];
  const direction = getPaymentDirection(kind, partyType);
  const category = CATEGORIES[partyType][direction];
  return [{ id, category, mode, staffId, amountPaise: direction === 'in' ? amountPaise : -amountPaise }];
}

/** A payment that is taken with an invoice is a sale, except for the part that settles old dues. */
function getDocumentEntries({ type, payments, settlementId, staffId }: BusinessDocument): MoneyEntry[] {
  return payments.flatMap((payment) => {
    const entries = getPaymentEntries(payment, DOCUMENT_TYPE_RULES[type].partyType, staffId);
    const isSale = type === 'invoice' && payment.settlementId === settlementId;
    return isSale ? entries.map((entry) => ({ ...entry, category: 'sales' as const })) : entries;
  });
}

export function getMoneyEntries(record: BusinessDocument | Payment | Expense): MoneyEntry[] {
  if ('lines' in record) return getDocumentEntries(record);
  if ('partyType' in record) return getPaymentEntries(record, record.partyType, record.staffId);
  const { id, mode, staffId, amountPaise } = record;
  return [{ id, category: 'expenses', mode, staffId, amountPaise: -amountPaise }];
}
