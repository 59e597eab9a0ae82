import {
  DomainError,
  normalizeRandomCode,
  parseInput,
  pinSchema,
  RECOVERY_CREDENTIAL_ID,
  type AccountService,
  type Staff,
} from '@pos/domain';
import { ACCOUNT_SETTING } from '../account/index.ts';
import { runCommand, type DeviceContext } from '../commands/index.ts';
import { appendAuditEntry } from '../events/append-audit-entry.ts';
import { getRecord } from '../records/read-records.ts';
import { readSetting, writeSetting } from '../settings/index.ts';
import { createCredential, matchesCredential } from './credentials.ts';
import { findOwner } from './find-owner.ts';
import { PIN_ATTEMPTS_SETTING } from './verify-pin.ts';

export interface PinRecoveryInput {
  /** The recovery code, or the code from the email. */
  code: string;
  pin: string;
}

async function saveOwnerPin(context: DeviceContext, pin: string): Promise<Staff> {
  const owner = await findOwner(context.database.executor);
  if (!owner) throw new Error('Expected a staff record with the role "owner"');

  const credential = await createCredential(context.cryptography, owner.id, pin);
  await runCommand({ ...context, staffId: owner.id }, null, async (command) => {
    await command.saveRecord('credential', credential);
    await writeSetting(command, PIN_ATTEMPTS_SETTING, PIN_ATTEMPTS_SETTING.defaultValue);
    await appendAuditEntry(command, { action: 'pinRecovered', subject: owner.name });
  });
  return owner;
}

/** Returns the owner. The PIN lockout does not apply, because a 60-bit code cannot be guessed. */
export async function recoverPinByCode(context: DeviceContext, input: PinRecoveryInput): Promise<Staff> {
  const pin = parseInput(pinSchema, input.pin);
  const credential = await getRecord(context.database.executor, 'credential', RECOVERY_CREDENTIAL_ID);
  if (!(await matchesCredential(context.cryptography, credential, normalizeRandomCode(input.code))))
    throw new DomainError({ code: 'wrongRecoveryCode' });
  return saveOwnerPin(context, pin);
}

/** Returns the owner. It takes no address: `input.code` is checked against the account that is already linked. */
export async function recoverPinByEmail(
  context: DeviceContext & { accountService: AccountService; deviceName: string },
  input: PinRecoveryInput,
): Promise<Staff> {
  const pin = parseInput(pinSchema, input.pin);
  const account = await readSetting(context.database.executor, ACCOUNT_SETTING);
  if (!account) throw new DomainError({ code: 'recoveryEmailMissing' });
  await context.accountService.signIn({ ...account, code: input.code, deviceName: context.deviceName });
  return saveOwnerPin(context, pin);
}
