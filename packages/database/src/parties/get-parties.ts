import { DomainError, type PartyType, type PartyWithBalance } from '@pos/domain';
import { parseRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

/** Returns parties, archived ones included, in the order of `ids`. Omits the ids that do not exist. */
export async function findParties(executor: Executor, ids: readonly string[]): Promise<PartyWithBalance[]> {
  const rows = await executor.executeSql<{ data: string; balancePaise: number | null }>(
    `SELECT party.data, (SELECT balancePaise FROM partyBalances WHERE partyId = party.id) AS balancePaise
    FROM json_each(?) AS requested
    JOIN partyRecords AS party ON party.id = requested.value
    ORDER BY requested.rowid`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({ ...parseRecord<'party'>(row.data), balancePaise: row.balancePaise ?? 0 }));
}

/** Throws `recordNotFound`, or `partyTypeMismatch` when `expectedType` is given and differs. */
export async function getParty(executor: Executor, id: string, expectedType?: PartyType): Promise<PartyWithBalance> {
  const [party] = await findParties(executor, [id]);
  if (!party) throw new DomainError({ code: 'recordNotFound', recordType: 'party', id });
  if (expectedType && party.type !== expectedType)
    throw new DomainError({ code: 'partyTypeMismatch', partyName: party.name });
  return party;
}
