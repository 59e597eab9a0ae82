import {
  formatDate,
  type BusinessDate,
  type DateRange,
  type DocumentType,
  type Language,
  type PartyWithBalance,
  type PaymentKind,
  type PaymentMode,
} from '@pos/domain';
import { DOCUMENT_LABELS } from './index.ts';

export interface StatementEntry {
  kind: 'opening' | DocumentType | PaymentKind;
  mode: PaymentMode | null;
  date: BusinessDate;
  /** The signed change of the balance. */
  amountPaise: number;
  balancePaise: number;
  documentNumber: string | null;
  reference: string | null;
}

export interface Statement {
  party: PartyWithBalance;
  range: DateRange;
  openingBalancePaise: number;
  entries: readonly StatementEntry[];
  closingBalancePaise: number;
}

/** "1 Jan 2027 – 9 Jan 2027" */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  return `${formatDate(startDate, language)} – ${formatDate(endDate, language)}`;
}

/** "Payment · UPI · INV-0001" */
export function describeEntry({ kind, mode, documentNumber, reference }: StatementEntry, language: Language): string {
  const { titles, statement, paymentModes } = DOCUMENT_LABELS[language];
  const kindName = { ...titles, ...statement.entryKinds }[kind];
  // The reference of a UPI payment is often its document's number.
  return [...new Set([kindName, mode && paymentModes[mode], documentNumber, reference])].filter(Boolean).join(' · ');
}

/** A negative balance is an advance. */
export function describeClosingBalance({ closingBalancePaise }: Statement, language: Language) {
  const { advance, closingBalance } = DOCUMENT_LABELS[language].statement;
  return { label: closingBalancePaise < 0 ? advance : closingBalance, amountPaise: Math.abs(closingBalancePaise) };
}

/** A statement asks for payment only while its closing balance is what the customer owes now. */
export function isStatementPayable({ party, closingBalancePaise }: Statement): boolean {
  return party.type === 'customer' && closingBalancePaise > 0 && closingBalancePaise === party.balancePaise;
}
