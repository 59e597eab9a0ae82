import { DomainError, MAX_PIN_FAILURE_COUNT, PIN_LOCKOUT_MS } from '@pos/domain';
import { z } from 'zod';
import type { DeviceContext } from '../commands/index.ts';
import { getRecord } from '../records/read-records.ts';
import { defineSetting, readSetting, saveSetting, writeSetting } from '../settings/index.ts';
import { matchesCredential } from './credentials.ts';

const pinAttemptsSchema = z.object({ failureCount: z.int(), lastAttemptAt: z.int() });

/** One count for the whole phone, so that choosing another staff member does not reset it. */
export const PIN_ATTEMPTS_SETTING = defineSetting('pinAttempts', pinAttemptsSchema, {
  failureCount: 0,
  lastAttemptAt: 0,
});

/** Returns the timestamp at which PIN entry opens again, or null when it is open at `timestamp`. */
export function getPinLockoutEnd(attempts: z.infer<typeof pinAttemptsSchema>, timestamp: number): number | null {
  // The minimum keeps a clock that was set back from extending the lockout.
  const lockedUntil = Math.min(attempts.lastAttemptAt, timestamp) + PIN_LOCKOUT_MS;
  return attempts.failureCount >= MAX_PIN_FAILURE_COUNT && timestamp < lockedUntil ? lockedUntil : null;
}

/** Counts the attempt as failed before the PIN is compared, so that killing the app cannot undo a failure. */
function recordAttempt({ database, clock }: DeviceContext) {
  return database.runTransaction(async (transaction) => {
    const timestamp = clock.getTimestamp();
    const previous = await readSetting(transaction.executor, PIN_ATTEMPTS_SETTING);
    const isAllowed = getPinLockoutEnd(previous, timestamp) === null;
    const attempts = isAllowed
      ? { failureCount: (previous.failureCount % MAX_PIN_FAILURE_COUNT) + 1, lastAttemptAt: timestamp }
      : { ...previous, lastAttemptAt: Math.min(previous.lastAttemptAt, timestamp) };
    await writeSetting(transaction, PIN_ATTEMPTS_SETTING, attempts);
    return { isAllowed, failureCount: attempts.failureCount, lockedUntil: getPinLockoutEnd(attempts, timestamp) };
  });
}

/** Throws `wrongPin`, `pinLocked` or `staffInactive`. */
export async function verifyPin(context: DeviceContext, input: { staffId: string; pin: string }): Promise<void> {
  const { database, cryptography } = context;
  const staff = await getRecord(database.executor, 'staff', input.staffId);
  if (!staff.isActive) throw new DomainError({ code: 'staffInactive' });

  const credential = await getRecord(database.executor, 'credential', staff.id);
  const { isAllowed, failureCount, lockedUntil } = await recordAttempt(context);
  if (isAllowed && (await matchesCredential(cryptography, credential, input.pin))) {
    await saveSetting(database, PIN_ATTEMPTS_SETTING, PIN_ATTEMPTS_SETTING.defaultValue);
    return;
  }
  if (lockedUntil !== null) throw new DomainError({ code: 'pinLocked', lockedUntil });
  throw new DomainError({ code: 'wrongPin', remainingAttemptCount: MAX_PIN_FAILURE_COUNT - failureCount });
}
