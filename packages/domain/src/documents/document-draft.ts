import { z } from 'zod';
import type { Permission } from '../access/index.ts';
import { addToDate, type BusinessDate } from '../dates/index.ts';
import { getPlaceOfSupply } from '../gst/index.ts';
import { DEFAULT_CREDIT_DAY_COUNT } from '../parties/index.ts';
import type { BusinessDocument } from '../records/index.ts';
import { cartSchema } from '../sales/index.ts';
import { businessDateSchema, idSchema, signedAmountSchema, stateCodeSchema } from '../validation/index.ts';
import { isSaleType, type DocumentType } from './document-types.ts';

export const DRAFT_TYPES = ['invoice', 'quotation', 'purchase', 'purchaseOrder'] as const;
export type DraftType = (typeof DRAFT_TYPES)[number];

/** Text is kept as typed, so that saving a draft never fails. Finalizing validates it. */
export const documentDraftSchema = cartSchema.pick({ id: true, lines: true, billDiscount: true }).extend({
  type: z.enum(DRAFT_TYPES),
  partyId: idSchema.nullable(),
  /** Null means the day of finalization. */
  date: businessDateSchema.nullable(),
  /** Null means `DEFAULT_CREDIT_DAY_COUNT` days after `date`. */
  dueDate: businessDateSchema.nullable(),
  /** Overrides the party's state: the place of supply of a sale, or the origin of a purchase. */
  partyStateCode: stateCodeSchema.nullable(),
  /** Overrides the calculated round-off of a purchase. */
  roundOffPaise: signedAmountSchema.nullable(),
  supplierBillNumber: z.string(),
  /** Null means `date`. */
  supplierBillDate: businessDateSchema.nullable(),
  deliveryAddress: z.string(),
  vehicleNumber: z.string(),
  notes: z.string(),
  sourceDocumentId: idSchema.nullable(),
  replacesDocumentId: idSchema.nullable(),
});
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

export function getDraftPermission(type: DocumentType): Permission {
  return isSaleType(type) ? 'sell' : 'managePurchases';
}

export function createEmptyDraft(id: string, type: DraftType): DocumentDraft {
  return {
    id,
    type,
    partyId: null,
    date: null,
    dueDate: null,
    partyStateCode: null,
    lines: [],
    billDiscount: null,
    roundOffPaise: null,
    supplierBillNumber: '',
    supplierBillDate: null,
    deliveryAddress: '',
    vehicleNumber: '',
    notes: '',
    sourceDocumentId: null,
    replacesDocumentId: null,
  };
}

export function getDraftDates(draft: Pick<DocumentDraft, 'date' | 'dueDate'>, today: BusinessDate) {
  const date = draft.date ?? today;
  return { date, dueDate: draft.dueDate ?? addToDate(date, { days: DEFAULT_CREDIT_DAY_COUNT }) };
}

/** Returns null for a sale that followed its customer's state, so that the copy follows a corrected state too. */
function getPartyStateOverride({ type, shop, party, placeOfSupplyStateCode }: BusinessDocument): string | null {
  if (!isSaleType(type)) return party?.stateCode ?? null;
  return placeOfSupplyStateCode === getPlaceOfSupply(shop.stateCode, party) ? null : placeOfSupplyStateCode;
}

function copyToDraft(id: string, type: DraftType, document: BusinessDocument): DocumentDraft {
  return {
    ...createEmptyDraft(id, type),
    partyId: document.party?.id ?? null,
    partyStateCode: getPartyStateOverride(document),
    // Parsing drops the saved amounts of each line.
    lines: documentDraftSchema.shape.lines.parse(document.lines),
    billDiscount: document.billDiscount,
    deliveryAddress: document.deliveryAddress,
    vehicleNumber: document.vehicleNumber ?? '',
    notes: document.notes,
  };
}

export function createConversionDraft(id: string, type: DraftType, source: BusinessDocument): DocumentDraft {
  return { ...copyToDraft(id, type, source), sourceDocumentId: source.id };
}

export function createCorrectionDraft(id: string, type: DraftType, original: BusinessDocument): DocumentDraft {
  return {
    ...copyToDraft(id, type, original),
    date: original.date,
    dueDate: original.dueDate,
    roundOffPaise: type === 'purchase' ? original.totals.roundOffPaise : null,
    supplierBillNumber: original.supplierBill?.number ?? '',
    supplierBillDate: original.supplierBill?.date ?? null,
    sourceDocumentId: original.sourceDocumentId,
    replacesDocumentId: original.id,
  };
}
