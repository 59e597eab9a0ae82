import { DomainError, emailSchema, idSchema, parseInput, type AccountService } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { REPLICATION_SETTING } from '../replication/settings.ts';
import { defineSetting, readSetting, saveSetting, writeSetting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';

/** The backend account that the owner has linked on this phone. Its session token is in secure storage. */
export const ACCOUNT_SETTING = defineSetting(
  'account',
  z.object({ email: z.string(), deviceId: idSchema }).nullable(),
  null,
);

export interface SignInInput {
  email: string;
  code: string;
  deviceName: string;
}

type AccountContext = CommandContext & { accountService: AccountService };

/** Throws `accountMismatch` when this phone replicates a shop of an account other than `email`. */
export async function assertSameAccount(executor: Executor, email: string): Promise<void> {
  const account = await readSetting(executor, ACCOUNT_SETTING);
  const isReplicating = (await readSetting(executor, REPLICATION_SETTING)) !== null;
  if (isReplicating && account && account.email !== email)
    throw new DomainError({ code: 'accountMismatch', email: account.email });
}

export async function linkAccount(context: AccountContext, input: SignInInput): Promise<void> {
  const email = parseInput(emailSchema, input.email);
  const deviceId = await runCommand(context, 'administerShop', async ({ executor, device }) => {
    await assertSameAccount(executor, email);
    return device.id;
  });
  await context.accountService.signIn({ ...input, email, deviceId });
  await saveSetting(context.database, ACCOUNT_SETTING, { email, deviceId });
}

/** Also stops replication. The records and the license stay on this phone. */
export async function unlinkAccount(context: AccountContext): Promise<void> {
  await runCommand(context, 'administerShop', async (command) => {
    await writeSetting(command, ACCOUNT_SETTING, null);
    await writeSetting(command, REPLICATION_SETTING, null);
  });
  await context.accountService.signOut();
}
