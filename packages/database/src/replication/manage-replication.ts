import type { ReplicationService } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { DEVICE_SETTING, writeSetting } from '../settings/index.ts';
import { listUsedSeriesLetters } from './series-letters.ts';
import { REPLICATION_SETTING } from './settings.ts';

type Context = CommandContext & { replicationService: ReplicationService };

/** Needs a linked account. When the server already has the shop, this phone gets a new series letter. */
export async function startReplication(context: Context): Promise<void> {
  const { shopId, ...registration } = await runCommand(
    context,
    'administerShop',
    async ({ executor, shop, device }) => ({
      shopId: shop.id,
      seriesLetter: device.seriesLetter,
      usedSeriesLetters: await listUsedSeriesLetters(executor),
    }),
  );
  const seriesLetter = await context.replicationService.registerDevice(shopId, registration);
  await runCommand(context, 'administerShop', async (command) => {
    await writeSetting(command, DEVICE_SETTING, { ...command.device, seriesLetter });
    await writeSetting(command, REPLICATION_SETTING, { shopId });
  });
}

export function stopReplication(context: CommandContext): Promise<void> {
  return runCommand(context, 'administerShop', (command) => writeSetting(command, REPLICATION_SETTING, null));
}

/** Ends the other phone's session. The records that it has pushed stay. */
export async function removeDevice(context: Context, input: { deviceId: string }): Promise<void> {
  const shopId = await runCommand(context, 'administerShop', async ({ shop }) => shop.id);
  await context.replicationService.removeDevice(shopId, input.deviceId);
}
