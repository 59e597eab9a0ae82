import { addToDate, countDaysBetween, type BusinessDate } from '../dates/index.ts';

export const TRIAL_DAY_COUNT = 30;

export interface LicenseDates {
  shopCreationDate: BusinessDate;
  /** The last valid date that the backend confirmed, or null before the first voucher. */
  paidUntil: BusinessDate | null;
  today: BusinessDate;
  /** See `ClockHistory`. */
  latestTrustedDate: BusinessDate | null;
}

export interface LicenseState {
  status: 'trial' | 'active' | 'expired';
  /** The last date on which a document can be created. */
  validUntil: BusinessDate;
  /** Counts today, and is 0 once expired. */
  remainingDayCount: number;
}

export function getTrialEndDate(shopCreationDate: BusinessDate): BusinessDate {
  return addToDate(shopCreationDate, { days: TRIAL_DAY_COUNT - 1 });
}

export function getLicenseState({ shopCreationDate, paidUntil, today, latestTrustedDate }: LicenseDates): LicenseState {
  const trialEndDate = getTrialEndDate(shopCreationDate);
  const isPaid = paidUntil !== null && paidUntil > trialEndDate;
  const validUntil = isPaid ? paidUntil : trialEndDate;
  const effectiveDate = latestTrustedDate !== null && latestTrustedDate > today ? latestTrustedDate : today;
  if (effectiveDate > validUntil) return { status: 'expired', validUntil, remainingDayCount: 0 };
  return {
    status: isPaid ? 'active' : 'trial',
    validUntil,
    remainingDayCount: countDaysBetween(effectiveDate, validUntil) + 1,
  };
}
