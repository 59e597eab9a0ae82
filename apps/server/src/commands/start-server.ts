import { createApp } from '../create-app.ts';
import { readSettings, serverSettingsSchema } from '../settings.ts';

const settings = readSettings(serverSettingsSchema);
const app = await createApp(settings, { getTimestamp: () => Date.now() });

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
await app.listen({ host: settings.HOST, port: settings.PORT });
