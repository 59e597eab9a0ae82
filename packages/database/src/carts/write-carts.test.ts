import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createEmptyCart } from '@pos/domain';
import { buildLine } from '@pos/domain/testing';
import { openTestShop } from '../../test/index.ts';
import { findActiveCart, listSuspendedCarts, resumeCart, saveActiveCart, suspendCart } from './index.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

const buildCart = (id) => ({ ...createEmptyCart(id), lines: [buildLine()] });

test('a suspended cart is no longer active', async () => {
  await saveActiveCart(shop, buildCart('first'));
  await suspendCart(shop, buildCart('first'));
  assert.equal(await findActiveCart(shop.executor), null);
});

test('a resumed cart is active with its lines', async () => {
  await suspendCart(shop, buildCart('first'));
  await resumeCart(shop, { cartId: 'first', activeCart: createEmptyCart('second') });
  assert.deepEqual(await findActiveCart(shop.executor), buildCart('first'));
});

test('resuming a cart suspends the cart in progress', async () => {
  await suspendCart(shop, buildCart('first'));
  await resumeCart(shop, { cartId: 'first', activeCart: buildCart('second') });
  assert.deepEqual(
    (await listSuspendedCarts(shop.executor)).map(({ cart }) => cart.id),
    ['second'],
  );
});
