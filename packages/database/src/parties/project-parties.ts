import { createSearchText, getSortKey, type Party } from '@pos/domain';
import { createOpeningEntry, getOpeningEntryId } from '../ledger/create-entries.ts';
import { deleteLedgerEntries, insertLedgerEntries } from '../ledger/write-entries.ts';
import { createValueList, insertRows, type Executor } from '../sql/index.ts';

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
  await executor.deleteFrom('parties').where('id', 'in', createValueList(partyIds)).execute();
  await insertRows(executor, 'parties', parties.map(createPartyRow));

  await deleteLedgerEntries(executor, partyIds.map(getOpeningEntryId));
  await insertLedgerEntries(
    executor,
    parties.filter((party) => party.openingBalancePaise !== 0).map(createOpeningEntry),
  );
}
