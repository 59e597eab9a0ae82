import type { BusinessDocument } from '../records/index.ts';

/** From this taxable value, Rule 46 of the CGST Rules requires the name and address of a buyer without a GSTIN. */
export const BUYER_DETAILS_THRESHOLD_PAISE = 50_000_00;

export function lacksBuyerDetails({
  type,
  shop,
  party,
  totals,
  deliveryAddress,
}: Pick<BusinessDocument, 'type' | 'shop' | 'party' | 'totals' | 'deliveryAddress'>): boolean {
  if (type !== 'invoice' || shop.registration !== 'regular') return false;
  const hasDetails = party !== null && (party.gstin !== null || party.address !== '' || deliveryAddress.trim() !== '');
  return totals.taxablePaise >= BUYER_DETAILS_THRESHOLD_PAISE && !hasDetails;
}
