import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { addStaff, openTestShop, OWNER_PIN, STAFF_PIN } from '../../test/index.ts';
import { verifyPin } from './verify-pin.ts';

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});
afterEach(() => shop.database.close());

const enterPin = (pin) => verifyPin(shop, { staffId: shop.staffId, pin });

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await assert.rejects(enterPin('0000'));
}

test('a wrong PIN reports the remaining attempts', async () => {
  await assert.rejects(enterPin('0000'), { details: { code: 'wrongPin', remainingAttemptCount: 4 } });
});

test('after five wrong PINs even the right one is refused', async () => {
  await enterWrongPins(5);
  await assert.rejects(enterPin(OWNER_PIN), { code: 'pinLocked' });
});

test('the lockout ends after 60 seconds', async () => {
  await enterWrongPins(5);
  shop.clock.advanceTime({ seconds: 60 });
  await assert.doesNotReject(enterPin(OWNER_PIN));
});

test('setting the clock back extends the lockout by at most 60 seconds', async () => {
  await enterWrongPins(5);
  shop.clock.advanceTime({ days: -10 });
  await enterWrongPins(1);
  shop.clock.advanceTime({ seconds: 60 });
  await assert.doesNotReject(enterPin(OWNER_PIN));
});

test('the right PIN resets the failure count', async () => {
  await enterWrongPins(4);
  await enterPin(OWNER_PIN);
  await assert.rejects(enterPin('0000'), { details: { code: 'wrongPin', remainingAttemptCount: 4 } });
});

test("a cashier's right PIN does not reset the failures at the owner's", async () => {
  const cashier = await addStaff(shop, 'cashier');
  await enterWrongPins(4);
  await verifyPin(shop, { staffId: cashier.staffId, pin: STAFF_PIN });
  await assert.rejects(enterPin('0000'), { code: 'pinLocked' });
});
