import {
  businessDateSchema,
  updateClockHistory,
  type BusinessDate,
  type ClockReading,
  type LicenseDates,
  type Shop,
} from '@pos/domain';
import { z } from 'zod';
import type { Database } from '../database.ts';
import { defineSetting, readSetting, writeSetting } from '../settings/index.ts';

const licenseCacheSchema = z.object({
  paidUntil: businessDateSchema.nullable(),
  clockHistory: z
    .object({
      lastReading: z.object({ date: businessDateSchema, hour: z.int() }),
      latestTrustedDate: businessDateSchema,
    })
    .nullable(),
});
type LicenseCache = z.infer<typeof licenseCacheSchema>;

export const LICENSE_SETTING = defineSetting('license', licenseCacheSchema, { paidUntil: null, clockHistory: null });

export function getLicenseDates(
  shop: Shop,
  { paidUntil, clockHistory }: LicenseCache,
  today: BusinessDate,
): LicenseDates {
  const trustedDate = clockHistory?.latestTrustedDate ?? today;
  return { shopCreatedAt: shop.createdAt, paidUntil, effectiveDate: trustedDate > today ? trustedDate : today };
}

/** Call at launch and whenever the hour changes, so that setting the clock back gains no license days. */
export function recordClockReading(database: Database, reading: ClockReading): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const cache = await readSetting(transaction.executor, LICENSE_SETTING);
    const clockHistory = updateClockHistory(cache.clockHistory, reading, { isPaid: cache.paidUntil !== null });
    if (clockHistory !== cache.clockHistory)
      await writeSetting(transaction, LICENSE_SETTING, { ...cache, clockHistory });
  });
}
