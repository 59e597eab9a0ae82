import {
  addToDate,
  DomainError,
  getBusinessDate,
  type BusinessDate,
  type Clock,
  type LicenseService,
} from '@pos/domain';
import type { FakeConnection } from './fake-connection';

export const FAKE_VOUCHER_DAYS = new Map([
  ['YEAR-YEAR-2345', 365],
  ['WEEK-WEEK-2345', 7],
]);
export const FAKE_USED_VOUCHER = 'USED-USED-2345';

export function createFakeLicenseService({ assertSignedIn }: FakeConnection, clock: Clock): LicenseService {
  const usedCodes = new Set([FAKE_USED_VOUCHER]);
  const getToday = () => getBusinessDate(clock.getTimestamp());
  let validUntil: BusinessDate | null = null;
  return {
    async redeemVoucher({ code, trialEndDate }) {
      await assertSignedIn();
      const days = FAKE_VOUCHER_DAYS.get(code);
      if (usedCodes.has(code)) throw new DomainError({ code: 'voucherUsed' });
      if (days === undefined) throw new DomainError({ code: 'voucherInvalid' });

      usedCodes.add(code);
      const expiryDate = validUntil ?? trialEndDate;
      validUntil = addToDate(expiryDate > getToday() ? expiryDate : getToday(), { days });
      return validUntil;
    },
    async getLicenseStatus() {
      await assertSignedIn();
      return { validUntil, today: getToday() };
    },
  };
}
