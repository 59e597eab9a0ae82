import { DomainError, MAX_PIN_FAILURE_COUNT, PIN_LOCKOUT_MS } from '@pos/domain';
import { z } from 'zod';
import type { DeviceContext } from '../commands/index.ts';
import { getRecord } from '../records/read-records.ts';
import { defineSetting, readSetting, writeSetting } from '../settings/index.ts';
import { matchesCredential } from './credentials.ts';

const pinAttemptsSchema = z.object({ failedCredentialIds: z.array(z.string()), lastAttemptAt: z.int() });

/**
 * One entry for each wrong attempt on this phone. They all count towards the lockout, and a right PIN clears only
 * its own, so that a cashier cannot reset the count between guesses at the owner's.
 */
export const PIN_ATTEMPTS_SETTING = defineSetting('pinAttempts', pinAttemptsSchema, {
  failedCredentialIds: [],
  lastAttemptAt: 0,
});

/** Returns the timestamp at which PIN entry opens again, or null when it is open at `timestamp`. */
export function getPinLockoutEnd(attempts: z.infer<typeof pinAttemptsSchema>, timestamp: number): number | null {
  // The minimum keeps a clock that was set back from extending the lockout.
  const lockedUntil = Math.min(attempts.lastAttemptAt, timestamp) + PIN_LOCKOUT_MS;
  return attempts.failedCredentialIds.length >= MAX_PIN_FAILURE_COUNT && timestamp < lockedUntil ? lockedUntil : null;
}

/** Counts the attempt as failed before the PIN is compared, so that killing the app cannot undo a failure. */
function recordAttempt({ database, clock }: DeviceContext, credentialId: string) {
  return database.runTransaction(async (transaction) => {
    const timestamp = clock.getTimestamp();
    const previous = await readSetting(transaction.executor, PIN_ATTEMPTS_SETTING);
    const isAllowed = getPinLockoutEnd(previous, timestamp) === null;
    const countedIds = previous.failedCredentialIds.length < MAX_PIN_FAILURE_COUNT ? previous.failedCredentialIds : [];
    const attempts = isAllowed
      ? { failedCredentialIds: [...countedIds, credentialId], lastAttemptAt: timestamp }
      : { ...previous, lastAttemptAt: Math.min(previous.lastAttemptAt, timestamp) };
    await writeSetting(transaction, PIN_ATTEMPTS_SETTING, attempts);
    return {
      isAllowed,
      failureCount: attempts.failedCredentialIds.length,
      lockedUntil: getPinLockoutEnd(attempts, timestamp),
    };
  });
}

function clearFailures({ database }: DeviceContext, credentialId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const attempts = await readSetting(transaction.executor, PIN_ATTEMPTS_SETTING);
    const failedCredentialIds = attempts.failedCredentialIds.filter((id) => id !== credentialId);
    await writeSetting(transaction, PIN_ATTEMPTS_SETTING, { ...attempts, failedCredentialIds });
  });
}

/** Throws `wrongPin`, `pinLocked` or `staffInactive`. */
export async function verifyPin(context: DeviceContext, input: { staffId: string; pin: string }): Promise<void> {
  const { database, cryptography } = context;
  const staff = await getRecord(database.executor, 'staff', input.staffId);
  if (!staff.isActive) throw new DomainError({ code: 'staffInactive' });

  const credential = await getRecord(database.executor, 'credential', staff.id);
  const { isAllowed, failureCount, lockedUntil } = await recordAttempt(context, credential.id);
  if (isAllowed && (await matchesCredential(cryptography, credential, input.pin)))
    return clearFailures(context, credential.id);
  if (lockedUntil !== null) throw new DomainError({ code: 'pinLocked', lockedUntil });
  throw new DomainError({ code: 'wrongPin', remainingAttemptCount: MAX_PIN_FAILURE_COUNT - failureCount });
}
