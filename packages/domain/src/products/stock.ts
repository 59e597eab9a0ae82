import type { Language } from '../language.ts';
import { MILLI_PER_UNIT } from '../numbers/index.ts';
import type { Product } from '../records/index.ts';
import { formatQuantityWithUnit } from '../units.ts';

/** A product record with its projected values. */
export interface StockedProduct extends Product {
  /** Null while the product does not track stock. */
  stockMilli: number | null;
  /** Per stock unit: from the latest purchase, else `purchasePricePaise`. */
  unitCostPaise: number | null;
}

export type StockStatus = 'untracked' | 'inStock' | 'low' | 'outOfStock';

export function getStockStatus(product: Pick<StockedProduct, 'stockMilli' | 'reorderLevelMilli'>): StockStatus {
  if (product.stockMilli === null) return 'untracked';
  if (product.stockMilli <= 0) return 'outOfStock';
  return product.stockMilli <= product.reorderLevelMilli ? 'low' : 'inStock';
}

/** "3 cartons + 5 pcs". Less than one `bulkUnit`, and negative stock, are shown in the stock unit alone. */
export function formatStock(
  stockMilli: number,
  { unit, bulkUnit }: Pick<Product, 'unit' | 'bulkUnit'>,
  language: Language,
): string {
  const bulkCount = bulkUnit ? Math.floor(stockMilli / MILLI_PER_UNIT / bulkUnit.conversionFactor) : 0;
  if (!bulkUnit || bulkCount < 1) return formatQuantityWithUnit(stockMilli, unit, language);

  const bulkText = formatQuantityWithUnit(bulkCount * MILLI_PER_UNIT, bulkUnit.unit, language);
  const remainderMilli = stockMilli - bulkCount * bulkUnit.conversionFactor * MILLI_PER_UNIT;
  return remainderMilli === 0 ? bulkText : `${bulkText} + ${formatQuantityWithUnit(remainderMilli, unit, language)}`;
}
