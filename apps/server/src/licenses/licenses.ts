import {
  addToDate,
  getBusinessDate,
  getTrialEndDate,
  normalizeRandomCode,
  type BusinessDate,
  type redeemVoucherRequestSchema,
} from '@pos/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/tables.ts';
import { RequestError } from '../errors.ts';
import type { RouteContext } from '../route-context.ts';

const getLaterDate = (first: BusinessDate, second: BusinessDate) => (first > second ? first : second);

/** A license is recorded for each device, and the latest date holds for every phone of the account. */
async function findValidUntil(database: Database, accountId: string): Promise<BusinessDate | null> {
  const row = await database
    .selectFrom('licenses')
    .select(sql<BusinessDate | null>`max(valid_until)`.as('validUntil'))
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  return row.validUntil;
}

export async function getLicenseStatus({ database, clock }: RouteContext, accountId: string) {
  const today = getBusinessDate(clock.getTimestamp());
  await database
    .updateTable('licenses')
    .set({ status: 'expired' })
    .where('account_id', '=', accountId)
    .where('status', '=', 'active')
    .where('valid_until', '<', today)
    .execute();
  return { valid_until: await findValidUntil(database, accountId), today };
}

/** Returns the account's new last valid date. Throws `used` or `invalid`. */
export function redeemVoucher(
  { database, clock }: RouteContext,
  accountId: string,
  request: z.infer<typeof redeemVoucherRequestSchema>,
): Promise<BusinessDate> {
  const code = normalizeRandomCode(request.code);
  const timestamp = clock.getTimestamp();
  const today = getBusinessDate(timestamp);
  // The phone reports its trial, so no more than a whole trial is believed.
  const { trial_until: trialUntil = today } = request;
  const trialEndDate = trialUntil < getTrialEndDate(timestamp) ? trialUntil : getTrialEndDate(timestamp);

  return database.transaction().execute(async (transaction) => {
    // The account's lock makes two of its vouchers add up; the voucher's lock admits one redemption.
    await transaction.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
    const voucher = await transaction
      .selectFrom('vouchers')
      .selectAll()
      .where('code', '=', code)
      .forUpdate()
      .executeTakeFirst();
    if (!voucher) throw new RequestError('invalid');
    if (voucher.redeemed_by !== null) throw new RequestError('used');

    const expiryDate = (await findValidUntil(transaction, accountId)) ?? trialEndDate;
    const columns = {
      valid_until: addToDate(getLaterDate(today, expiryDate), { days: voucher.days }),
      status: 'active',
    } as const;
    const license = await transaction
      .insertInto('licenses')
      .values({ ...columns, account_id: accountId, device_id: request.device_id })
      .onConflict((conflict) => conflict.columns(['account_id', 'device_id']).doUpdateSet(columns))
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('vouchers')
      .set({ redeemed_by: accountId, redeemed_at: new Date(timestamp), license_id: license.id })
      .where('code', '=', code)
      .execute();
    return columns.valid_until;
  });
}
