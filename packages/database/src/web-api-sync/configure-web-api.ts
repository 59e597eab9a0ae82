import { parseInput, webApiKeySchema, webApiUrlSchema, type SecureStore, type WebApiEndpoint } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type Command, type CommandContext } from '../commands/index.ts';
import { readSetting, writeSetting } from '../settings/index.ts';
import { API_KEY_SECRET_KEY, QUEUED_SEQUENCES_SETTING, WEB_API_SETTING } from './settings.ts';

export const webApiEndpointSchema = z.object({ url: webApiUrlSchema, apiKey: webApiKeySchema });

type Context = CommandContext & { secureStore: SecureStore };

async function resetProgress(command: Command): Promise<void> {
  await command.executor.deleteFrom('webApiOutbox').execute();
  await writeSetting(command, QUEUED_SEQUENCES_SETTING, {});
}

/** A new URL is sent every record from the beginning; a new key continues where the old one stopped. */
export function saveWebApiEndpoint(context: Context, input: WebApiEndpoint): Promise<void> {
  return runCommand(context, 'administerShop', async (command) => {
    const { url, apiKey } = parseInput(webApiEndpointSchema, input);
    const previous = await readSetting(command.executor, WEB_API_SETTING);
    if (previous?.url !== url) await resetProgress(command);
    await writeSetting(command, WEB_API_SETTING, { url });
    await context.secureStore.setSecret(API_KEY_SECRET_KEY, apiKey);
    command.publishChange('sync');
  });
}

export function stopWebApiSync(context: Context): Promise<void> {
  return runCommand(context, 'administerShop', async (command) => {
    await resetProgress(command);
    await writeSetting(command, WEB_API_SETTING, null);
    await context.secureStore.deleteSecret(API_KEY_SECRET_KEY);
    command.publishChange('sync');
  });
}
