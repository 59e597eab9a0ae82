import {
  DOCUMENT_TYPE_RULES,
  PAYMENT_BALANCE_SIGNS,
  type BusinessDocument,
  type Party,
  type Payment,
  type PaymentEntry,
} from '@pos/domain';
import type { LedgerEntryRow } from './tables.ts';

/** Earlier than any document, so that an opening balance is listed and settled first. */
const OPENING_ENTRY_DATE = '0001-01-01';

export function getOpeningEntryId(partyId: string): string {
  return `opening:${partyId}`;
}

export function createOpeningEntry(party: Party): LedgerEntryRow {
  const id = getOpeningEntryId(party.id);
  return {
    id,
    settlementId: id,
    kind: 'opening',
    mode: null,
    amountPaise: party.openingBalancePaise,
    partyId: party.id,
    partyType: party.type,
    date: OPENING_ENTRY_DATE,
    createdAt: party.createdAt,
    dueDate: null,
    documentId: null,
    staffId: null,
    deviceId: null,
  };
}

function getPaymentColumns({ id, settlementId, kind, mode, amountPaise }: PaymentEntry) {
  return { id, settlementId, kind, mode, amountPaise: PAYMENT_BALANCE_SIGNS[kind] * amountPaise };
}

export function createPaymentEntry(payment: Payment): LedgerEntryRow {
  const { partyId, partyType, date, createdAt, dueDate, staffId, deviceId } = payment;
  return {
    ...getPaymentColumns(payment),
    partyId,
    partyType,
    date,
    createdAt,
    dueDate,
    documentId: null,
    staffId,
    deviceId,
  };
}

/** Returns the entry of `document` itself, when it affects a balance, and those of its embedded payments. */
export function createDocumentEntries(document: BusinessDocument): LedgerEntryRow[] {
  const { id, settlementId, date, createdAt, staffId, deviceId } = document;
  const { partyType, balanceSign } = DOCUMENT_TYPE_RULES[document.type];
  const sharedColumns = {
    partyId: document.party?.id ?? null,
    partyType,
    date,
    createdAt,
    documentId: id,
    staffId,
    deviceId,
  };
  const paymentEntries = document.payments.map((payment) => ({
    ...getPaymentColumns(payment),
    ...sharedColumns,
    dueDate: null,
  }));
  if (balanceSign === 0) return paymentEntries;

  const documentEntry = {
    id,
    settlementId,
    kind: document.type,
    mode: null,
    amountPaise: balanceSign * document.totals.totalPaise,
    ...sharedColumns,
    dueDate: balanceSign > 0 ? (document.dueDate ?? date) : null,
  };
  return [documentEntry, ...paymentEntries];
}
