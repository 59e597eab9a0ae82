import {
  assertLinesWithinMrp,
  assertStockAvailable,
  assertWithinDocumentLimits,
  calculateDraftTotals,
  DomainError,
  findLineProduct,
  getProductIds,
  getStockQuantity,
  hasLargeDiscount,
  isPriceOverridden,
  MILLI_PER_UNIT,
  multiplyAndDivide,
  refreshAgreedLines,
  type BusinessDocument,
  type Cart,
  type DraftLine,
  type Party,
  type StockedProduct,
} from '@pos/domain';
import type { Command } from '../commands/index.ts';
import { getProductsById } from '../products/get-products.ts';

export interface SaleDraft extends Pick<Cart, 'lines' | 'billDiscount'> {
  customer: Party | null;
  placeOfSupplyStateCode: string;
  /** See `refreshAgreedLines`. */
  agreedLines?: readonly DraftLine[];
  /** True by default. A quotation needs no stock, and a corrected copy only the difference. */
  checksStock?: boolean;
}

export type PricedSale = Pick<
  BusinessDocument,
  'lines' | 'billDiscount' | 'totals' | 'placeOfSupplyStateCode' | 'isIntraState'
>;

function getStockAndCost(line: DraftLine, product: StockedProduct | undefined) {
  const { stockMilli = null, unitCostPaise = null } = product ?? {};
  const quantityMilli = getStockQuantity(line);
  return {
    stockDeltaMilli: stockMilli === null ? 0 : -quantityMilli,
    costPaise: unitCostPaise === null ? null : multiplyAndDivide([quantityMilli, unitCostPaise], MILLI_PER_UNIT),
  };
}

/** Prices an invoice from the current catalogue, after checking stock, MRP and the price and discount permissions. */
export async function priceSale(command: Command, draft: SaleDraft): Promise<PricedSale> {
  const { shop } = command;
  const { billDiscount, placeOfSupplyStateCode, agreedLines = [], checksStock = true } = draft;
  if (draft.lines.length === 0) throw new DomainError({ code: 'documentEmpty' });

  const productsById = await getProductsById(command.executor, getProductIds(draft.lines));
  const pricing = { registration: shop.registration, isWholesale: draft.customer?.isWholesale ?? false };
  const lines = refreshAgreedLines(draft.lines, agreedLines, productsById, pricing);
  const isIntraState = placeOfSupplyStateCode === shop.stateCode;

  assertWithinDocumentLimits(lines);
  for (const product of productsById.values()) {
    if (checksStock) assertStockAvailable(lines, product, shop);
    assertLinesWithinMrp(lines, product);
  }
  if (lines.some(isPriceOverridden)) command.assertPermission('overridePrices');
  if (hasLargeDiscount({ lines, billDiscount }, isIntraState)) command.assertPermission('giveLargeDiscounts');

  const { lines: pricedLines, ...totals } = calculateDraftTotals({ lines, billDiscount }, isIntraState);
  return {
    lines: pricedLines.map((line) => ({
      ...line,
      ...getStockAndCost(line, findLineProduct(line, productsById)),
      citedLineId: null,
    })),
    billDiscount,
    totals,
    placeOfSupplyStateCode,
    isIntraState,
  };
}
