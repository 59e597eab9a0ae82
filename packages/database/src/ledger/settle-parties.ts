import { allocateBalance } from '@pos/domain';
import type { Executor } from '../sql/index.ts';
import type { LedgerTables } from './tables.ts';

type Debit = Pick<LedgerTables['debits'], 'settlementId' | 'date' | 'amountPaise' | 'outstandingPaise'>;
type PartyBalance = LedgerTables['partyBalances'];

// A checkout changes only the newest debit, so the first page is small.
const FIRST_PAGE_SIZE = 4;
const NEXT_PAGE_SIZE = 500;

function listDebitsBefore(executor: Executor, partyId: string, cursor: Debit | undefined): Promise<Debit[]> {
  return executor.executeSql(
    `SELECT settlementId, date, amountPaise, outstandingPaise FROM debits
    WHERE partyId = +? AND (date, settlementId) < (+?, +?)
    ORDER BY date DESC, settlementId DESC LIMIT ${cursor ? NEXT_PAGE_SIZE : FIRST_PAGE_SIZE}`,
    [partyId, cursor?.date ?? '9999-99-99', cursor?.settlementId ?? ''],
  );
}

/**
 * Spreads the balance over the debits from the newest backward. It stops once it has passed every id of
 * `newDebitIds` and the older debits already sum to the rest of the balance, because those cannot have changed.
 */
async function settleParty(executor: Executor, balance: PartyBalance, newDebitIds: Set<string>): Promise<void> {
  let unallocatedPaise = Math.max(0, balance.balancePaise);
  let unvisitedOutstandingPaise = balance.outstandingPaise;
  let cursor: Debit | undefined;

  while (newDebitIds.size > 0 || unallocatedPaise !== unvisitedOutstandingPaise) {
    const debits = await listDebitsBefore(executor, balance.partyId, cursor);
    cursor = debits.at(-1);
    if (!cursor)
      throw new Error(`Debits of party ${balance.partyId} do not sum to its balance ${balance.balancePaise}`);

    const changedAmounts: Record<string, number> = {};
    for (const { debit, outstandingPaise } of allocateBalance(unallocatedPaise, debits)) {
      newDebitIds.delete(debit.settlementId);
      unallocatedPaise -= outstandingPaise;
      unvisitedOutstandingPaise -= debit.outstandingPaise;
      if (outstandingPaise !== debit.outstandingPaise) changedAmounts[debit.settlementId] = outstandingPaise;
    }
    await executor.executeSql(
      'UPDATE debits SET outstandingPaise = changed.value FROM json_each(?) AS changed WHERE settlementId = changed.key',
      [JSON.stringify(changedAmounts)],
    );
  }
}

/** Makes the outstanding amounts of each party's debits sum to its balance again. */
export async function settleParties(
  executor: Executor,
  partyIds: readonly string[],
  newDebits: readonly { settlementId: string; partyId: string | null }[],
): Promise<void> {
  const balances = await executor.executeSql<PartyBalance>(
    'SELECT partyBalances.* FROM json_each(?) CROSS JOIN partyBalances ON partyId = value',
    [JSON.stringify(partyIds)],
  );
  for (const balance of balances) {
    const partyDebits = newDebits.filter((debit) => debit.partyId === balance.partyId);
    await settleParty(executor, balance, new Set(partyDebits.map((debit) => debit.settlementId)));
  }
}
