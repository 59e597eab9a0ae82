import { getClockReading, type BusinessDate, type LicenseService } from '@pos/domain';
import type { DeviceContext } from '../commands/index.ts';
import { readSetting, writeSetting } from '../settings/index.ts';
import { LICENSE_SETTING } from './license-cache.ts';

/**
 * Stores what the backend confirmed, and returns whether the license became longer. It never shortens a license.
 * `serverDate` replaces the trusted date, which ends a block that a wrong clock caused.
 */
export function storeLicense(
  { database, clock }: DeviceContext,
  validUntil: BusinessDate | null,
  serverDate?: BusinessDate,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const cache = await readSetting(transaction.executor, LICENSE_SETTING);
    const isLonger = (validUntil ?? '') > (cache.paidUntil ?? '');
    const lastReading = getClockReading(clock.getTimestamp());
    await writeSetting(transaction, LICENSE_SETTING, {
      paidUntil: isLonger ? validUntil : cache.paidUntil,
      clockHistory: serverDate ? { lastReading, latestTrustedDate: serverDate } : cache.clockHistory,
    });
    return isLonger;
  });
}

/** Returns whether the license became longer, for example through a voucher redeemed on another phone. */
export async function refreshLicense(context: DeviceContext & { licenseService: LicenseService }): Promise<boolean> {
  const { validUntil, today } = await context.licenseService.getLicenseStatus();
  return storeLicense(context, validUntil, today);
}
