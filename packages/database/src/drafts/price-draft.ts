import {
  assertWithinDocumentLimits,
  calculateTotalsWithRoundOff,
  DomainError,
  findLineProduct,
  getStockQuantity,
  isSaleType,
  MAX_ROUND_OFF_PAISE,
  type BusinessDocument,
  type DocumentDraft,
} from '@pos/domain';
import type { Command } from '../commands/index.ts';
import { priceSale, type PricedSale } from '../sales/price-sale.ts';
import type { ResolvedDraft } from './resolve-draft.ts';

type PricedDocument = PricedSale & Pick<BusinessDocument, 'party'>;

async function priceSaleDraft(
  command: Command,
  draft: DocumentDraft,
  resolved: ResolvedDraft,
): Promise<PricedDocument> {
  const { party, copiedDocument } = resolved;
  const sale = await priceSale(command, {
    ...draft,
    customer: party,
    placeOfSupplyStateCode: resolved.partyStateCode,
    agreedLines: copiedDocument?.lines,
    checksStock: false,
  });
  // Goods that were sold before their stock was first counted are already missing from that count.
  const correctedLines = copiedDocument?.type === 'invoice' ? copiedDocument.lines : [];
  const untrackedLineIds = new Set(correctedLines.filter((line) => line.stockDeltaMilli === 0).map((line) => line.id));
  const lines = sale.lines.map((line) =>
    draft.type === 'quotation' || untrackedLineIds.has(line.id) ? { ...line, stockDeltaMilli: 0 } : line,
  );
  return { ...sale, lines, party };
}

function pricePurchaseDraft({ shop }: Command, draft: DocumentDraft, resolved: ResolvedDraft): PricedDocument {
  const { party, isIntraState, productsById } = resolved;
  if (draft.lines.length === 0) throw new DomainError({ code: 'documentEmpty' });
  if (!party) throw new DomainError({ code: 'supplierRequired' });
  assertWithinDocumentLimits(draft.lines);
  const { lines, ...totals } = calculateTotalsWithRoundOff(draft, isIntraState);
  if (Math.abs(totals.roundOffPaise) > MAX_ROUND_OFF_PAISE)
    throw new DomainError({ code: 'roundOffTooLarge', maxPaise: MAX_ROUND_OFF_PAISE });

  return {
    lines: lines.map((line) => {
      const isGoods = findLineProduct(line, productsById)?.isService === false;
      return {
        ...line,
        stockDeltaMilli: draft.type === 'purchase' && isGoods ? getStockQuantity(line) : 0,
        // Only a regular shop claims the GST back.
        costPaise: shop.registration === 'regular' ? line.taxablePaise : line.totalPaise,
        citedLineId: null,
      };
    }),
    billDiscount: draft.billDiscount,
    totals,
    party: { ...party, stateCode: resolved.partyStateCode },
    placeOfSupplyStateCode: shop.stateCode,
    isIntraState,
  };
}

/** Returns the party, lines and totals that `draft` is saved with. The caller checks the stock. */
export async function priceDraft(
  command: Command,
  draft: DocumentDraft,
  resolved: ResolvedDraft,
): Promise<PricedDocument> {
  return isSaleType(draft.type)
    ? priceSaleDraft(command, draft, resolved)
    : pricePurchaseDraft(command, draft, resolved);
}
