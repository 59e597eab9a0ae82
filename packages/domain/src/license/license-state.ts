import { countDaysBetween, getBusinessDate, type BusinessDate } from '../dates/index.ts';

const TRIAL_DAY_COUNT = 30;
const DAY_MS = 86_400_000;

export interface LicenseDates {
  shopCreatedAt: number;
  /** The last valid date that the backend confirmed, or null before the first voucher. */
  paidUntil: BusinessDate | null;
  /** The later of the clock's date and the trusted date of `ClockHistory`. */
  effectiveDate: BusinessDate;
}

export interface LicenseState {
  status: 'trial' | 'active' | 'expired';
  validUntil: BusinessDate;
  /** Counts today, and is 0 once expired. */
  remainingDayCount: number;
}

export function getTrialEndDate(shopCreatedAt: number): BusinessDate {
  return getBusinessDate(shopCreatedAt + (TRIAL_DAY_COUNT - 1) * DAY_MS);
}

/** Returns the last date on which a document can be created. */
function getValidUntil({ shopCreatedAt, paidUntil }: LicenseDates): BusinessDate {
  const trialEndDate = getTrialEndDate(shopCreatedAt);
  return paidUntil !== null && paidUntil > trialEndDate ? paidUntil : trialEndDate;
}

export function isLicenseExpired(dates: LicenseDates): boolean {
  return dates.effectiveDate > getValidUntil(dates);
}

export function getLicenseState(dates: LicenseDates): LicenseState {
  const validUntil = getValidUntil(dates);
  if (isLicenseExpired(dates)) return { status: 'expired', validUntil, remainingDayCount: 0 };
  return {
    status: validUntil === dates.paidUntil ? 'active' : 'trial',
    validUntil,
    remainingDayCount: countDaysBetween(dates.effectiveDate, validUntil) + 1,
  };
}
