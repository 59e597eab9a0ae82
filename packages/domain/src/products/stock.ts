import type { Product } from '../records/index.ts';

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
