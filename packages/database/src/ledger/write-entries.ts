import { sumBy } from '@pos/domain';
import { createValueList, insertRows, type Executor } from '../sql/index.ts';
import { settleParties } from './settle-parties.ts';
import type { LedgerEntryRow } from './tables.ts';

type EntryKey = Pick<LedgerEntryRow, 'settlementId' | 'partyId'>;

/** Recreates the debits that `changedEntries` belong to, and settles their parties again. */
async function refreshDebits(executor: Executor, changedEntries: readonly EntryKey[]): Promise<void> {
  if (changedEntries.length === 0) return;
  const settlementIds = JSON.stringify([...new Set(changedEntries.map((entry) => entry.settlementId))]);
  await executor.executeSql('DELETE FROM debits WHERE settlementId IN (SELECT value FROM json_each(?))', [
    settlementIds,
  ]);

  // A walk-in has no other credits, so the whole sum is outstanding. settleParties sets it for a party.
  const newDebits = await executor.executeSql<EntryKey>(
    `INSERT INTO debits (settlementId, partyId, partyType, date, dueDate, documentId, amountPaise, outstandingPaise)
    SELECT settlementId, max(partyId), max(partyType),
      coalesce(max(date) FILTER (WHERE kind IN ('invoice', 'purchase')), min(date)),
      max(dueDate),
      max(documentId) FILTER (WHERE kind IN ('invoice', 'purchase')),
      sum(amountPaise),
      iif(max(partyId) IS NULL, sum(amountPaise), 0)
    FROM ledgerEntries WHERE settlementId IN (SELECT value FROM json_each(?))
    GROUP BY settlementId HAVING sum(amountPaise) > 0
    RETURNING settlementId, partyId`,
    [settlementIds],
  );

  const partyIds = [...new Set(changedEntries.flatMap((entry) => entry.partyId ?? []))];
  if (partyIds.length > 0) await settleParties(executor, partyIds, newDebits);
}

/** A bill that is saved with its whole payment changes no balance, and no debit unless its refund was pulled first. */
async function isSelfSettling(executor: Executor, entries: readonly LedgerEntryRow[]): Promise<boolean> {
  const settlementId = entries[0]?.settlementId;
  if (settlementId === undefined || entries.some((entry) => entry.settlementId !== settlementId)) return false;
  if (sumBy(entries, (entry) => entry.amountPaise) !== 0) return false;
  const debits = await executor.executeSql('SELECT 1 FROM debits WHERE settlementId = ?', [settlementId]);
  return debits.length === 0;
}

/** All entries of one `settlementId` must have the same `partyId`. */
export async function insertLedgerEntries(executor: Executor, entries: readonly LedgerEntryRow[]): Promise<void> {
  await insertRows(executor, 'ledgerEntries', entries);
  if (!(await isSelfSettling(executor, entries))) await refreshDebits(executor, entries);
}

/** Ignores the `ids` that have no entry. */
export async function deleteLedgerEntries(executor: Executor, ids: readonly string[]): Promise<void> {
  const deletedEntries = await executor
    .deleteFrom('ledgerEntries')
    .where('id', 'in', createValueList(ids))
    .returning(['settlementId', 'partyId'])
    .execute();
  await refreshDebits(executor, deletedEntries);
}
