import { randomBytes } from 'node:crypto';
import { generateRandomCode } from '@pos/domain';
import type { Database } from '../database/tables.ts';

/** Returns the codes of `count` new vouchers. */
export async function issueVouchers(
  database: Database,
  { days, count }: { days: number; count: number },
): Promise<string[]> {
  const codes = Array.from({ length: count }, () => generateRandomCode(randomBytes));
  await database
    .insertInto('vouchers')
    .values(codes.map((code) => ({ code, days })))
    .execute();
  return codes;
}
