import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createFakeSecureStore } from '../../../../dev/fakes/cloud/fake-secure-store.ts';
import { createBackendClient } from './backend-client.ts';

const createClient = (baseUrl) => createBackendClient({ baseUrl, secureStore: createFakeSecureStore() });

test('a redemption without a reply fails after 10 seconds', async (context) => {
  const server = createServer(() => context.mock.timers.tick(10_000));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  context.mock.timers.enable({ apis: ['setTimeout'] });

  const { licenseService } = createClient(`http://127.0.0.1:${server.address().port}`);
  await assert.rejects(licenseService.redeemVoucher({ code: 'CODE' }), { code: 'serverUnreachable' });
});

test('a build without a backend address reports the server as unreachable', async () => {
  await assert.rejects(createClient(undefined).accountService.sendSignInCode('owner@example.com'), {
    code: 'serverUnreachable',
  });
});
