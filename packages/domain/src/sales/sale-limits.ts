import { DomainError } from '../domain-error.ts';
import { MAX_AMOUNT_PAISE, MAX_DOCUMENT_LINE_COUNT, MAX_QUANTITY_MILLI, sumBy } from '../numbers/index.ts';
import { assertWithinMrp, type StockedProduct } from '../products/index.ts';
import type { DraftLine, Shop } from '../records/index.ts';
import { sumLineTotals } from './draft-totals.ts';
import { getStockQuantity } from './sale-lines.ts';

/** Throws `documentTooLarge`. */
export function assertWithinDocumentLimits(lines: readonly DraftLine[]): void {
  const undiscountedLines = lines.map((line) => ({ ...line, discountBasisPoints: 0, discountPaise: 0 }));
  if (
    lines.length > MAX_DOCUMENT_LINE_COUNT ||
    lines.some((line) => line.quantityMilli > MAX_QUANTITY_MILLI) ||
    sumLineTotals(undiscountedLines, true) > MAX_AMOUNT_PAISE
  ) {
    throw new DomainError({
      code: 'documentTooLarge',
      maxLineCount: MAX_DOCUMENT_LINE_COUNT,
      maxTotalPaise: MAX_AMOUNT_PAISE,
    });
  }
}

/** Returns the quantity of one product over all `lines`, in its stock unit. */
export function sumProductQuantity(lines: readonly DraftLine[], productId: string): number {
  return sumBy(lines, (line) => (line.productId === productId ? getStockQuantity(line) : 0));
}

/** Throws `insufficientStock` when `lines` together need more of `product` than the shop may sell. */
export function assertStockAvailable(
  lines: readonly DraftLine[],
  product: StockedProduct,
  shop: Pick<Shop, 'allowsNegativeStock'>,
): void {
  const { id: productId, name: productName, stockMilli, unit } = product;
  if (stockMilli === null || shop.allowsNegativeStock) return;
  const requiredMilli = sumProductQuantity(lines, productId);
  if (requiredMilli > stockMilli) {
    throw new DomainError({ code: 'insufficientStock', productId, productName, stockMilli, requiredMilli, unit });
  }
}

/** Throws `priceAboveMrp` when a line of `product` is priced above its MRP. */
export function assertLinesWithinMrp(lines: readonly DraftLine[], product: StockedProduct): void {
  for (const line of lines) {
    if (line.productId === product.id) assertWithinMrp(product, line);
  }
}

/**
 * Checks an edit of a cart against the limits that checkout applies. Only a quantity that rose or a price that
 * changed is checked, so a cart that has become invalid can always be corrected.
 */
export function assertLineChangesAllowed(
  previousLines: readonly DraftLine[],
  lines: readonly DraftLine[],
  { productsById, shop }: { productsById: ReadonlyMap<string, StockedProduct>; shop: Shop },
): void {
  assertWithinDocumentLimits(lines);
  const previousPrices = new Map(previousLines.map((line) => [line.id, line.unitPricePaise]));
  const repricedLines = lines.filter((line) => line.unitPricePaise !== previousPrices.get(line.id));
  for (const product of productsById.values()) {
    if (sumProductQuantity(lines, product.id) > sumProductQuantity(previousLines, product.id))
      assertStockAvailable(lines, product, shop);
    assertLinesWithinMrp(repricedLines, product);
  }
}
