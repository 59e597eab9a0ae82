import { idSchema, LOCK_TIMEOUT_MINUTES } from '@pos/domain';
import { z } from 'zod';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { defineSetting, readSetting, writeSetting } from '../settings/index.ts';
import { verifyPin } from './verify-pin.ts';

const appLockSchema = z.object({ timeoutMinutes: z.literal(LOCK_TIMEOUT_MINUTES), isHiddenInAppSwitcher: z.boolean() });

export const APP_LOCK_SETTING = defineSetting('appLock', appLockSchema, {
  timeoutMinutes: 5,
  isHiddenInAppSwitcher: true,
});

/** The staff member whom a biometric match signs in. The phone reports a match, never whose it is. */
export const BIOMETRICS_SETTING = defineSetting('biometrics', z.object({ staffId: idSchema }).nullable(), null);

export function updateAppLock(context: CommandContext, changes: Partial<z.infer<typeof appLockSchema>>): Promise<void> {
  return runCommand(context, 'changeSettings', async (command) => {
    const appLock = await readSetting(command.executor, APP_LOCK_SETTING);
    await writeSetting(command, APP_LOCK_SETTING, { ...appLock, ...changes });
  });
}

/** Binds biometrics to the signed-in staff member. It takes their PIN, because a match will stand in for it. */
export async function enableBiometrics(context: CommandContext, input: { currentPin: string }): Promise<void> {
  const { staffId } = context;
  await verifyPin(context, { staffId, pin: input.currentPin });
  await runCommand(context, 'changeSettings', (command) => writeSetting(command, BIOMETRICS_SETTING, { staffId }));
}

export function disableBiometrics(context: CommandContext): Promise<void> {
  return runCommand(context, 'changeSettings', (command) => writeSetting(command, BIOMETRICS_SETTING, null));
}
