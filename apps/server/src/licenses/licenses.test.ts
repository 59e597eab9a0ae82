import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { LICENSE_SETTING, readSetting, redeemVoucher } from '@pos/database';
import { openTestShop } from '@pos/database/testing';
import { generateRandomCode } from '@pos/domain';
import { startInProcessBackend } from '../../test/in-process-backend.ts';

const backend = await startInProcessBackend();
after(() => backend.stop());

const signInToNewAccount = (baseUrl?) => backend.signIn(`${randomUUID()}@example.com`, baseUrl);

async function addVoucher() {
  const code = generateRandomCode(randomBytes);
  await backend.addVoucher(code, 30);
  return code;
}

const redeemCode = (client, code, trialEndDate = '2026-12-01') =>
  client.licenseService.redeemVoucher({ code, deviceId: client.deviceId, trialEndDate });

let owner, code;
beforeEach(async () => {
  owner = await signInToNewAccount();
  code = await addVoucher();
});

test('after expiry a voucher extends from today', async () => {
  assert.equal(await redeemCode(owner, code), '2027-02-08');
});

test('during the trial a voucher extends from its end', async () => {
  assert.equal(await redeemCode(owner, code, '2027-01-20'), '2027-02-19');
});

test('a reported trial counts for at most 30 days', async () => {
  assert.equal(await redeemCode(owner, code, '2099-01-01'), '2027-03-09');
});

test('two vouchers that are redeemed together add up', async () => {
  await Promise.all([code, await addVoucher()].map((voucherCode) => redeemCode(owner, voucherCode)));
  assert.equal((await owner.licenseService.getLicenseStatus()).validUntil, '2027-03-10');
});

test('a code is accepted in lower case and without hyphens', async () => {
  assert.equal(await redeemCode(owner, code.toLowerCase().replaceAll('-', ' ')), '2027-02-08');
});

test('a voucher cannot be used twice', async () => {
  await redeemCode(owner, code);
  await assert.rejects(redeemCode(owner, code), { code: 'voucherUsed' });
});

test('an unknown code is invalid', async () => {
  await assert.rejects(redeemCode(owner, 'AAAA-BBBB-CCCC'), { code: 'voucherInvalid' });
});

test("a redemption is recorded against the device's license row", async () => {
  await redeemCode(owner, code);
  const rows = await backend.runQuery(
    'SELECT device_id, status FROM vouchers JOIN licenses ON id = license_id WHERE code = $1',
    [code],
  );
  assert.deepEqual(rows, [{ device_id: owner.deviceId, status: 'active' }]);
});

test("a license holds on the account's other phone", async () => {
  await redeemCode(await backend.signIn('two-phones@example.com'), code);
  const secondPhone = await backend.signIn('two-phones@example.com');
  assert.equal((await secondPhone.licenseService.getLicenseStatus()).validUntil, '2027-02-08');
});

test("naming another account's device does not reach its license", async () => {
  await redeemCode({ ...(await signInToNewAccount()), deviceId: owner.deviceId }, code);
  assert.equal((await owner.licenseService.getLicenseStatus()).validUntil, null);
});

test('a retry after a lost reply gives the phone its days', async (context) => {
  const shop = await openTestShop();
  context.after(() => shop.database.close());
  await redeemCode(owner, code);

  await redeemVoucher({ ...shop, ...owner }, { code });
  assert.equal((await readSetting(shop.executor, LICENSE_SETTING)).paidUntil, '2027-02-08');
});

test('fifty concurrent redemptions through two server processes give exactly one success', async () => {
  const urls = [await backend.addServerProcess(), await backend.addServerProcess()];
  const accounts = await Promise.all(Array.from({ length: 5 }, () => signInToNewAccount()));
  const redemptions = Array.from({ length: 50 }, (_, index) => {
    const account = accounts[index % accounts.length];
    return redeemCode({ ...account, ...backend.createClient(urls[index % urls.length], account.secureStore) }, code);
  });

  const outcomes = (await Promise.allSettled(redemptions)).map((result) => result.reason?.code ?? 'success');
  assert.deepEqual(outcomes.sort(), ['success', ...Array(49).fill('voucherUsed')]);
});
