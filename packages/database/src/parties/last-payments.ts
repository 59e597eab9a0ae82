import type { BusinessDate } from '@pos/domain';
import type { Executor } from '../sql/index.ts';

// Bounds the work for a party that has a long history without a payment.
const RECENT_ENTRY_COUNT = 100;

/** Returns the date of each party's last payment by party id, or null when its recent ledger entries have none. */
export async function getLastPaymentDates(
  executor: Executor,
  partyIds: string[],
): Promise<Map<string, BusinessDate | null>> {
  const rows = await executor.executeSql<{ partyId: string; date: BusinessDate | null }>(
    `SELECT requested.value AS partyId, (
      SELECT date FROM (
        SELECT date, kind FROM ledgerEntries WHERE partyId = requested.value
        ORDER BY date DESC LIMIT ${RECENT_ENTRY_COUNT}
      ) AS recentEntries WHERE kind = 'payment' ORDER BY date DESC LIMIT 1
    ) AS date
    FROM json_each(?) AS requested`,
    [JSON.stringify(partyIds)],
  );
  return new Map(rows.map((row) => [row.partyId, row.date]));
}
