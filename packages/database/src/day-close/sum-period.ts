import type { Cancellation, DayCloseTotal } from '@pos/domain';
import { findRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';
import { getMoneyEntries } from './money-entries.ts';
import { readPeriodRecords, type Period } from './period-records.ts';

/** Returns the entry that `cancellation` cites, if `deviceId` recorded it. */
async function findCancelledEntry(
  executor: Executor,
  { targetType, targetId, documentId }: Cancellation,
  deviceId: string,
) {
  const record = await findRecord(executor, documentId ? 'document' : targetType, documentId ?? targetId);
  return record?.deviceId === deviceId ? getMoneyEntries(record).find(({ id }) => id === targetId) : undefined;
}

/**
 * Sums the money that the period's phone recorded. An entry that is cancelled in its own period is left out. One that
 * is cancelled later is reversed in the period that receives the cancellation, whichever phone made it.
 */
export async function sumPeriod(executor: Executor, period: Period): Promise<DayCloseTotal[]> {
  const totalsByKey = new Map<string, DayCloseTotal>();
  function addAmount({ category, mode, staffId, amountPaise }: DayCloseTotal) {
    const key = [category, mode, staffId].join();
    totalsByKey.set(key, {
      category,
      mode,
      staffId,
      amountPaise: amountPaise + (totalsByKey.get(key)?.amountPaise ?? 0),
    });
  }

  const unmatchedCancellations = new Map<string, Cancellation>();
  for await (const cancellation of readPeriodRecords(executor, 'cancellation', period)) {
    if (cancellation.targetType !== 'document') unmatchedCancellations.set(cancellation.targetId, cancellation);
  }

  for (const recordType of ['document', 'payment', 'expense'] as const) {
    for await (const record of readPeriodRecords(executor, recordType, period)) {
      if (record.deviceId !== period.deviceId) continue;
      for (const entry of getMoneyEntries(record)) {
        const isCancelled = unmatchedCancellations.delete(entry.id);
        if (!isCancelled) addAmount(entry);
      }
    }
  }

  for (const cancellation of unmatchedCancellations.values()) {
    const entry = await findCancelledEntry(executor, cancellation, period.deviceId);
    if (entry) addAmount({ ...entry, category: 'cancellations', amountPaise: -entry.amountPaise });
  }
  return [...totalsByKey.values()];
}
