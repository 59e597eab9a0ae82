import {
  calculateDraftTotals,
  getPlaceOfSupply,
  getProductIds,
  refreshSaleLines,
  type Cart,
  type DocumentTotals,
  type PartyWithBalance,
  type PricingContext,
  type Shop,
  type StockedProduct,
} from '@pos/domain';
import { getParty } from '../parties/get-parties.ts';
import { getProductsById } from '../products/get-products.ts';
import { getShop } from '../shop/queries.ts';
import type { Executor } from '../sql/index.ts';

export interface ResolvedCart {
  cart: Cart;
  shop: Shop;
  customer: PartyWithBalance | null;
  productsById: Map<string, StockedProduct>;
  pricing: PricingContext;
  isIntraState: boolean;
  totals: DocumentTotals;
}

/** Returns `cart` at the current catalogue prices, with the records that it refers to and its totals. */
export async function resolveCart(executor: Executor, cart: Cart): Promise<ResolvedCart> {
  const shop = await getShop(executor);
  const customer = cart.customerId === null ? null : await getParty(executor, cart.customerId);
  const productsById = await getProductsById(executor, getProductIds(cart.lines));
  const pricing = { registration: shop.registration, isWholesale: customer?.isWholesale ?? false };
  const currentCart = { ...cart, lines: refreshSaleLines(cart.lines, productsById, pricing) };
  const isIntraState = getPlaceOfSupply(shop.stateCode, customer) === shop.stateCode;
  const totals = calculateDraftTotals(currentCart, isIntraState);
  return { cart: currentCart, shop, customer, productsById, pricing, isIntraState, totals };
}
