import {
  calculateTotalsWithRoundOff,
  DOCUMENT_TYPE_RULES,
  getPlaceOfSupply,
  getProductIds,
  isSaleType,
  refreshAgreedLines,
  type BusinessDocument,
  type DocumentDraft,
  type DocumentTotals,
  type DraftLine,
  type PartyWithBalance,
  type PricingContext,
  type StockedProduct,
} from '@pos/domain';
import { getParty } from '../parties/get-parties.ts';
import { getProductsById } from '../products/get-products.ts';
import { findRecord } from '../records/read-records.ts';
import { getShop } from '../shop/queries.ts';
import type { Executor } from '../sql/index.ts';

export interface ResolvedDraft {
  party: PartyWithBalance | null;
  /** The bill that the draft corrects, else the document that it converts. */
  copiedDocument: BusinessDocument | null;
  productsById: Map<string, StockedProduct>;
  pricing: PricingContext;
  partyStateCode: string;
  isIntraState: boolean;
  lines: DraftLine[];
  totals: DocumentTotals;
}

/** Returns the records that `draft` refers to, its lines with the current catalogue details, and its totals. */
export async function resolveDraft(executor: Executor, draft: DocumentDraft): Promise<ResolvedDraft> {
  const shop = await getShop(executor);
  const { partyType } = DOCUMENT_TYPE_RULES[draft.type];
  const party = draft.partyId === null ? null : await getParty(executor, draft.partyId, partyType);
  const copiedId = draft.replacesDocumentId ?? draft.sourceDocumentId;
  const copiedDocument = copiedId === null ? null : await findRecord(executor, 'document', copiedId);
  const productsById = await getProductsById(executor, getProductIds(draft.lines));

  const pricing = { registration: shop.registration, isWholesale: party?.isWholesale ?? false };
  const lines = isSaleType(draft.type)
    ? refreshAgreedLines(draft.lines, copiedDocument?.lines ?? [], productsById, pricing)
    : draft.lines;
  const partyStateCode = draft.partyStateCode ?? getPlaceOfSupply(shop.stateCode, party);
  const isIntraState = partyStateCode === shop.stateCode;
  const totals = calculateTotalsWithRoundOff({ ...draft, lines }, isIntraState);
  return { party, copiedDocument, productsById, pricing, partyStateCode, isIntraState, lines, totals };
}
