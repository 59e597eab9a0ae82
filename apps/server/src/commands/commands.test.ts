import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import { startServerProcess } from '../../test/server-process.ts';
import { startTestBackend } from '../../test/test-backend.ts';

const backend = await startTestBackend();
after(() => backend.stop());

test('a missing setting is named', async () => {
  await assert.rejects(
    startServerProcess({ DATABASE_URL: backend.settings.DATABASE_URL }),
    /SMTP_URL: must be an SMTP URL/,
  );
});

test('the health check answers', async () => {
  assert.deepEqual(await (await fetch(`${backend.server.url}/health`)).json(), { status: 'ok' });
});

test('SIGTERM ends the server with exit code 0', async () => {
  const server = await startServerProcess(backend.settings);
  assert.equal(await server.stop(), 0);
});

test('the log holds no email address, token or voucher code', async () => {
  const { licenseService, secureStore, deviceId } = await backend.signIn('private@example.com');
  await assert.rejects(licenseService.redeemVoucher({ code: 'SECR-ETCO-DE22', deviceId }));
  const secrets = ['private@example.com', 'SECR-ETCO-DE22', await secureStore.getSecret('sessionToken')];
  assert.deepEqual(
    secrets.filter((secret) => backend.server.getOutput().includes(secret)),
    [],
  );
});

test("the operator's command prints the vouchers that it stored", async () => {
  const output = execFileSync(
    process.execPath,
    ['apps/server/src/commands/issue-vouchers.ts', '--days', '365', '--count', '3'],
    { env: backend.settings },
  );
  const rows = await backend.runQuery('SELECT code FROM vouchers WHERE days = 365');
  assert.deepEqual(String(output).trim().split('\n').sort(), rows.map((row) => row.code).sort());
});
