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
