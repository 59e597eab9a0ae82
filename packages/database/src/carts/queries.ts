import { cartSchema, type Cart } from '@pos/domain';
import type { Executor } from '../sql/index.ts';

export interface SuspendedCart {
  cart: Cart;
  suspendedAt: number;
}

export function parseCart(data: string): Cart {
  return cartSchema.parse(JSON.parse(data));
}

export async function findActiveCart(executor: Executor): Promise<Cart | null> {
  const row = await executor.selectFrom('carts').select('data').where('suspendedAt', 'is', null).executeTakeFirst();
  return row ? parseCart(row.data) : null;
}

/** Lists suspended carts from the oldest. */
export async function listSuspendedCarts(executor: Executor): Promise<SuspendedCart[]> {
  const rows = await executor.selectFrom('carts').selectAll().orderBy('suspendedAt').execute();
  return rows.flatMap(({ data, suspendedAt }) => (suspendedAt === null ? [] : { cart: parseCart(data), suspendedAt }));
}
