import { createSearchText, getSortKey, type Party } from '@pos/domain';
import { createOpeningEntry, getOpeningEntryId } from '../ledger/create-entries.ts';
import { deleteLedgerEntries, insertLedgerEntries } from '../ledger/write-entries.ts';
import { createValueList, deleteSearchRows, insertRows, insertSearchRows, type Executor } from '../sql/index.ts';

function createPartyRow(party: Party) {
  return {
    id: party.id,
    type: party.type,
    sortKey: getSortKey(party.name),
    searchText: createSearchText([party.name, party.phone].join(' ')),
    phone: party.phone,
    archived: party.archived ? 1 : 0,
  } as const;
}

export async function projectParties(executor: Executor, parties: Party[]): Promise<void> {
  const partyIds = parties.map((party) => party.id);
  const previousRows = await executor
    .deleteFrom('parties')
    .where('id', 'in', createValueList(partyIds))
    .returning('id')
    .execute();
  await deleteSearchRows(executor, 'partySearch', previousRows);
  const rows = parties.map(createPartyRow);
  await insertRows(executor, 'parties', rows);
  await insertSearchRows(executor, 'partySearch', rows);

  await deleteLedgerEntries(executor, partyIds.map(getOpeningEntryId));
  await insertLedgerEntries(
    executor,
    parties.filter((party) => party.openingBalancePaise !== 0).map(createOpeningEntry),
  );
}
