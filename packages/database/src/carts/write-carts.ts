import { cartSchema, DomainError, parseInput, type Cart } from '@pos/domain';
import { sql } from 'kysely';
import type { DeviceContext } from '../commands/index.ts';
import type { Executor } from '../sql/index.ts';
import { parseCart } from './queries.ts';

export async function deleteCart(executor: Executor, cartId: string): Promise<void> {
  await executor.executeSql('DELETE FROM carts WHERE id = ?', [cartId]);
}

/** Replaces the active cart with `cart`, which stays active when `suspendedAt` is null. A sold cart is not stored. */
async function replaceActiveCart(executor: Executor, cart: Cart, suspendedAt: number | null): Promise<void> {
  const data = JSON.stringify(parseInput(cartSchema, cart));
  await sql`DELETE FROM carts WHERE suspendedAt IS NULL`.execute(executor);
  await sql`REPLACE INTO carts (id, suspendedAt, data) SELECT ${cart.id}, ${suspendedAt}, ${data}
    WHERE NOT EXISTS (SELECT 1 FROM documentRecords WHERE id = ${cart.id})`.execute(executor);
}

export function saveActiveCart({ database }: DeviceContext, cart: Cart): Promise<void> {
  return database.runTransaction(({ executor }) => replaceActiveCart(executor, cart, null));
}

export function suspendCart({ database, clock }: DeviceContext, cart: Cart): Promise<void> {
  return database.runTransaction(async ({ executor, publishChange }) => {
    await replaceActiveCart(executor, cart, clock.getTimestamp());
    publishChange('suspendedCarts');
  });
}

/** Makes the suspended cart `cartId` active and returns it. `activeCart` is suspended when it has lines. */
export function resumeCart(
  { database, clock }: DeviceContext,
  input: { cartId: string; activeCart: Cart },
): Promise<Cart> {
  return database.runTransaction(async ({ executor, publishChange }) => {
    const row = await executor.selectFrom('carts').select('data').where('id', '=', input.cartId).executeTakeFirst();
    if (!row) throw new DomainError({ code: 'recordNotFound', recordType: 'cart', id: input.cartId });

    if (input.activeCart.lines.length > 0) await replaceActiveCart(executor, input.activeCart, clock.getTimestamp());
    const cart = parseCart(row.data);
    await replaceActiveCart(executor, cart, null);
    publishChange('suspendedCarts');
    return cart;
  });
}

export function deleteSuspendedCart({ database }: DeviceContext, cartId: string): Promise<void> {
  return database.runTransaction(async ({ executor, publishChange }) => {
    await deleteCart(executor, cartId);
    publishChange('suspendedCarts');
  });
}
