import { createTestClock } from '@pos/database/testing';
import { createApp } from '../src/create-app.ts';
import { serverSettingsSchema } from '../src/settings.ts';
import { startTestBackend } from './test-backend.ts';

/** Starts the backend in this process, on a clock that the test moves. */
export async function startInProcessBackend() {
  const clock = createTestClock();
  const requestPaths: string[] = [];
  const backend = await startTestBackend(async (settings) => {
    const app = await createApp(serverSettingsSchema.parse({ ...settings, LOG_LEVEL: 'error' }), clock);
    app.server.on('request', (request) => requestPaths.push(request.url));
    return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
  });
  return { ...backend, clock, requestPaths };
}
