import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { openTestShop } from '../../test/index.ts';
import { createStaff, listStaff, updateStaff, verifyPin } from './index.ts';

let shop, input;
beforeEach(async () => {
  shop = await openTestShop();
  input = { id: shop.generateId(), name: 'Arjun Yadav', role: 'cashier', customPermissions: [], pin: '246810' };
});
afterEach(() => shop.database.close());

test('a new staff member unlocks with their PIN', async () => {
  await createStaff(shop, input);
  await assert.doesNotReject(verifyPin(shop, { staffId: input.id, pin: '246810' }));
});

test("creating staff with the owner's id leaves the owner unchanged", async () => {
  const previousStaff = await listStaff(shop.executor);
  await createStaff(shop, { ...input, id: shop.staffId });
  assert.deepEqual(await listStaff(shop.executor), previousStaff);
});

test('a name that differs only in letter case is refused', async () => {
  await assert.rejects(createStaff(shop, { ...input, name: 'ramesh tiwari' }), { code: 'staffNameTaken' });
});

test('nobody can be made a second owner', async () => {
  await assert.rejects(createStaff(shop, { ...input, role: 'owner' }), { code: 'invalidInput' });
});

test('the owner cannot be deactivated', async () => {
  await assert.rejects(updateStaff(shop, { id: shop.staffId, isActive: false }), { code: 'ownerProtected' });
});

test('the owner cannot be given another role', async () => {
  await assert.rejects(updateStaff(shop, { id: shop.staffId, role: 'manager' }), { code: 'ownerProtected' });
});

test('the owner can be renamed', async () => {
  assert.partialDeepStrictEqual(await updateStaff(shop, { id: shop.staffId, name: 'Ramesh' }), {
    name: 'Ramesh',
    role: 'owner',
  });
});

test('the owner is listed before staff who were added with the clock set back', async () => {
  await createStaff(shop, { ...input, id: '00000000-0000-7000-8000-000000000000' });
  assert.equal((await listStaff(shop.executor))[0].role, 'owner');
});
