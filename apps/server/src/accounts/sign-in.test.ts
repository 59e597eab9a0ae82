import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { startInProcessBackend } from '../../test/in-process-backend.ts';

const backend = await startInProcessBackend();
after(() => backend.stop());

let client, email, code;
beforeEach(async () => {
  client = backend.createClient();
  email = `${randomUUID()}@example.com`;
  code = await backend.requestCode(email);
});

const signIn = (enteredCode) =>
  client.accountService.signIn({ email, code: enteredCode, deviceId: randomUUID(), deviceName: 'Phone' });
const getWrongCode = () => (code === '000000' ? '000001' : '000000');

test('the emailed code starts a session', async () => {
  await signIn(code);
  assert.deepEqual(await client.replicationService.listShops(), []);
});

test('the code is stored only as a hash', async () => {
  const [row] = await backend.runQuery('SELECT * FROM sign_in_codes WHERE email = $1', [email]);
  assert.ok(!Object.values(row).includes(code));
});

test('a code works once', async () => {
  await signIn(code);
  await assert.rejects(signIn(code), { code: 'signInCodeExpired' });
});

test('a code expires after ten minutes', async () => {
  backend.clock.advanceTime({ seconds: 600 });
  await assert.rejects(signIn(code), { code: 'signInCodeExpired' });
});

test('five wrong attempts end a code', async () => {
  for (let attemptCount = 0; attemptCount < 5; attemptCount++)
    await assert.rejects(signIn(getWrongCode()), { code: 'signInCodeWrong' });
  await assert.rejects(signIn(code), { code: 'signInCodeExpired' });
});

test('a second code within a minute is refused', async () => {
  await assert.rejects(client.accountService.sendSignInCode(email), { code: 'rateLimited' });
});

test('an eleventh code within a day is refused', async () => {
  for (let sendCount = 1; sendCount < 10; sendCount++) {
    backend.clock.advanceTime({ seconds: 60 });
    await client.accountService.sendSignInCode(email);
  }
  backend.clock.advanceTime({ seconds: 60 });
  await assert.rejects(client.accountService.sendSignInCode(email), { code: 'rateLimited' });
});

test('signing out revokes the token', async () => {
  await signIn(code);
  const token = await client.secureStore.getSecret('sessionToken');
  await client.accountService.signOut();
  await client.secureStore.setSecret('sessionToken', token);
  await assert.rejects(client.licenseService.getLicenseStatus(), { code: 'unauthorized' });
});
