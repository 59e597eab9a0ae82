import {
  codeSchema,
  DomainError,
  normalizeRandomCode,
  parseInput,
  pinSchema,
  RECOVERY_CREDENTIAL_ID,
} from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { getRecord } from '../records/read-records.ts';
import { readSetting, writeSetting } from '../settings/index.ts';
import { createCredential } from './credentials.ts';
import { BIOMETRICS_SETTING } from './lock-settings.ts';
import { verifyPin } from './verify-pin.ts';

/** Changes the signed-in staff member's own PIN. A wrong `currentPin` counts towards the lockout. */
export async function changePin(context: CommandContext, input: { currentPin: string; pin: string }): Promise<void> {
  const { cryptography, staffId } = context;
  await verifyPin(context, { staffId, pin: input.currentPin });
  const credential = await createCredential(cryptography, staffId, parseInput(pinSchema, input.pin));
  await runCommand(context, null, async (command) => {
    await command.saveRecord('credential', credential);
    await appendAuditEntry(command, { action: 'pinChanged', subject: command.staff.name });
  });
}

/** Sets another staff member's PIN, and ends their biometric unlock. The owner's PIN cannot be set this way. */
export async function resetStaffPin(context: CommandContext, input: { staffId: string; pin: string }): Promise<void> {
  const credential = await createCredential(context.cryptography, input.staffId, parseInput(pinSchema, input.pin));
  await runCommand(context, 'administerShop', async (command) => {
    const staff = await getRecord(command.executor, 'staff', input.staffId);
    if (staff.role === 'owner') throw new DomainError({ code: 'ownerProtected' });

    const biometrics = await readSetting(command.executor, BIOMETRICS_SETTING);
    if (biometrics?.staffId === staff.id) await writeSetting(command, BIOMETRICS_SETTING, null);
    await command.saveRecord('credential', credential);
    await appendAuditEntry(command, { action: 'pinChanged', subject: staff.name });
  });
}

/** `recoveryCode` comes from `generateRandomCode`. It can reset the owner's PIN, so replacing it takes that PIN. */
export async function replaceRecoveryCode(
  context: CommandContext,
  input: { currentPin: string; recoveryCode: string },
): Promise<void> {
  await verifyPin(context, { staffId: context.staffId, pin: input.currentPin });
  const recoveryCode = normalizeRandomCode(parseInput(codeSchema, input.recoveryCode));
  const credential = await createCredential(context.cryptography, RECOVERY_CREDENTIAL_ID, recoveryCode);
  await runCommand(context, 'administerShop', async (command) => {
    await command.saveRecord('credential', credential);
    await appendAuditEntry(command, { action: 'recoveryCodeReplaced', subject: '' });
  });
}
