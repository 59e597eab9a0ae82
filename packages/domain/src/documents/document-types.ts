import type { Permission } from '../access/index.ts';

export const DOCUMENT_TYPES = [
  'invoice',
  'quotation',
  'return',
  'creditNote',
  'purchaseOrder',
  'purchase',
  'purchaseReturn',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

interface DocumentTypeRule {
  partyType: 'customer' | 'supplier';
  /** The sign of the total in the party's balance, and in sales or purchase totals. */
  balanceSign: -1 | 0 | 1;
  stockSign: -1 | 0 | 1;
}

export const DOCUMENT_TYPE_RULES: Record<DocumentType, DocumentTypeRule> = {
  invoice: { partyType: 'customer', balanceSign: 1, stockSign: -1 },
  quotation: { partyType: 'customer', balanceSign: 0, stockSign: 0 },
  return: { partyType: 'customer', balanceSign: -1, stockSign: 1 },
  creditNote: { partyType: 'customer', balanceSign: -1, stockSign: 1 },
  purchaseOrder: { partyType: 'supplier', balanceSign: 0, stockSign: 0 },
  purchase: { partyType: 'supplier', balanceSign: 1, stockSign: 1 },
  purchaseReturn: { partyType: 'supplier', balanceSign: -1, stockSign: -1 },
};

/** An invoice or purchase that is `final` has nothing paid yet. */
export type DocumentStatus = 'final' | 'partPaid' | 'paid' | 'cancelled' | 'converted';

export const NOTE_TYPES = ['return', 'creditNote', 'purchaseReturn'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export function isSaleType(type: DocumentType): boolean {
  return DOCUMENT_TYPE_RULES[type].partyType === 'customer';
}

/** A bill is a document that must be paid. */
export function isBillType(type: DocumentType): type is 'invoice' | 'purchase' {
  return DOCUMENT_TYPE_RULES[type].balanceSign > 0;
}

export function affectsBalance({ type }: { type: DocumentType }): boolean {
  return DOCUMENT_TYPE_RULES[type].balanceSign !== 0;
}

/** Returns the bill that a document of `type` converts to or cites. */
export function getBillType(type: DocumentType): 'invoice' | 'purchase' {
  return isSaleType(type) ? 'invoice' : 'purchase';
}

export function getNotePermission(type: NoteType): Permission {
  return isSaleType(type) ? 'createReturns' : 'managePurchases';
}
