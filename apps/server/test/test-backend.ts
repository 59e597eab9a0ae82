import { randomUUID } from 'node:crypto';
import { createBackendClient } from '@pos/api-clients';
import { createFakeSecureStore } from '../../../dev/fakes/cloud/fake-secure-store.ts';
import { startMailServer } from './mail-server.ts';
import { startServerProcess } from './server-process.ts';
import { createTestDatabase } from './test-database.ts';

/** Creates a database and a mail server, and starts the backend on them, by default as a process. */
export async function startTestBackend(startServer = startServerProcess) {
  const database = await createTestDatabase();
  const mailServer = await startMailServer();
  const settings = { DATABASE_URL: database.url, SMTP_URL: mailServer.url };
  const server = await startServer(settings);
  const servers = [server];

  const createClient = (baseUrl = server.url, secureStore = createFakeSecureStore()) => ({
    secureStore,
    ...createBackendClient({ baseUrl, secureStore }),
  });

  /** Returns a new emailed code, without waiting for the resend limit. */
  async function requestCode(email: string) {
    await database.runQuery('DELETE FROM sign_in_codes WHERE email = $1', [email]);
    await createClient().accountService.sendSignInCode(email);
    return mailServer.getCode(email);
  }

  return {
    server,
    settings,
    runQuery: database.runQuery,
    getCode: mailServer.getCode,
    createClient,
    requestCode,
    async signIn(email = 'owner@example.com', baseUrl = server.url) {
      const client = createClient(baseUrl);
      const deviceId = randomUUID();
      await client.accountService.signIn({ email, code: await requestCode(email), deviceId, deviceName: 'Test phone' });
      return { ...client, deviceId };
    },
    addVoucher: (code: string, days: number) =>
      database.runQuery('INSERT INTO vouchers (code, days) VALUES ($1, $2)', [code, days]),
    /** Starts another process on the same database, and returns its URL. */
    async addServerProcess() {
      servers.push(await startServerProcess(settings));
      return servers.at(-1).url;
    },
    async stop() {
      await Promise.all([mailServer, ...servers].map((runningServer) => runningServer.stop()));
      await database.drop();
    },
  };
}
