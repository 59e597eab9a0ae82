import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { DomainError } from '@pos/domain';
import { addStaff, openTestShop, OWNER_PIN, RECOVERY_CODE, STAFF_PIN } from '../../test/index.ts';
import {
  ACCOUNT_SETTING,
  BIOMETRICS_SETTING,
  changePin,
  enableBiometrics,
  readSetting,
  recoverPinByCode,
  recoverPinByEmail,
  replaceRecoveryCode,
  resetStaffPin,
  saveSetting,
  verifyPin,
} from '../index.ts';

const NEW_PIN = '97531';
const CODES_BY_EMAIL = { 'owner@example.com': '111111', 'other@example.com': '222222' };
const accountService = {
  async signIn({ email, code }) {
    if (CODES_BY_EMAIL[email] !== code) throw new DomainError({ code: 'signInCodeWrong' });
  },
};

let shop;
beforeEach(async () => {
  shop = { ...(await openTestShop()), accountService, deviceName: 'Phone' };
});
afterEach(() => shop.database.close());

const enterPin = (pin, { staffId } = shop) => verifyPin(shop, { staffId, pin });
const linkOwnerEmail = () =>
  saveSetting(shop.database, ACCOUNT_SETTING, { email: 'owner@example.com', deviceId: 'phone' });

test('a changed PIN replaces the old one', async () => {
  await changePin(shop, { currentPin: OWNER_PIN, pin: NEW_PIN });
  await assert.rejects(enterPin(OWNER_PIN), { code: 'wrongPin' });
  await assert.doesNotReject(enterPin(NEW_PIN));
});

test('a wrong current PIN counts towards the lockout', async () => {
  await assert.rejects(changePin(shop, { currentPin: '0000', pin: NEW_PIN }));
  await assert.rejects(enterPin(NEW_PIN), { details: { code: 'wrongPin', remainingAttemptCount: 3 } });
});

test("the owner's PIN cannot be reset without the current one", async () => {
  await assert.rejects(resetStaffPin(shop, { staffId: shop.staffId, pin: NEW_PIN }), { code: 'ownerProtected' });
});

test("resetting a staff member's PIN ends their biometric unlock", async () => {
  const cashier = await addStaff(shop, 'cashier');
  await enableBiometrics({ ...cashier, approverIds: [shop.staffId] }, { currentPin: STAFF_PIN });
  await resetStaffPin(shop, { staffId: cashier.staffId, pin: NEW_PIN });
  assert.equal(await readSetting(shop.executor, BIOMETRICS_SETTING), null);
});

test('the recovery code works in lower case and with spaces', async () => {
  await recoverPinByCode(shop, { code: 'k7qm 42xd 9pla', pin: NEW_PIN });
  await assert.doesNotReject(enterPin(NEW_PIN));
});

test('recovery ends a lockout', async () => {
  for (let index = 0; index < 5; index++) await assert.rejects(enterPin('0000'));
  await recoverPinByCode(shop, { code: RECOVERY_CODE, pin: NEW_PIN });
  await assert.doesNotReject(enterPin(NEW_PIN));
});

test('a new recovery code replaces the old one', async () => {
  await replaceRecoveryCode(shop, { currentPin: OWNER_PIN, recoveryCode: 'AAAA-BBBB-CCCC' });
  await assert.rejects(recoverPinByCode(shop, { code: RECOVERY_CODE, pin: NEW_PIN }), { code: 'wrongRecoveryCode' });
  await assert.doesNotReject(recoverPinByCode(shop, { code: 'AAAA-BBBB-CCCC', pin: NEW_PIN }));
});

test('recovery by email is refused without a linked account', async () => {
  await assert.rejects(recoverPinByEmail(shop, { code: '111111', pin: NEW_PIN }), { code: 'recoveryEmailMissing' });
});

test("another address's valid code does not reset the PIN", async () => {
  await linkOwnerEmail();
  const input = { email: 'other@example.com', code: '222222', pin: NEW_PIN };
  await assert.rejects(recoverPinByEmail(shop, input), { code: 'signInCodeWrong' });
  await assert.doesNotReject(enterPin(OWNER_PIN));
});
