import type { DateRange, PartyWithBalance } from '@pos/domain';
import { sql } from 'kysely';
import { getParty } from '../parties/get-parties.ts';
import { createPage, PAGE_SIZE, sumColumn, type Executor, type Page } from '../sql/index.ts';
import type { LedgerEntryRow } from './tables.ts';

export interface DescribedEntry extends LedgerEntryRow {
  /** The number of the document that this entry is, was taken with, or cites. */
  documentNumber: string | null;
  reference: string | null;
  note: string | null;
}

export interface LedgerEntry extends DescribedEntry {
  /** The party's balance after this entry. */
  balancePaise: number;
}

/** `balancePaise` is the balance before the last entry of the previous page. */
export type LedgerCursor = Pick<LedgerEntry, 'date' | 'createdAt' | 'id' | 'balancePaise'>;

export interface PartyStatement {
  party: PartyWithBalance;
  range: DateRange;
  /** The balance before `range.startDate`. */
  openingBalancePaise: number;
  /** From the oldest. */
  entries: LedgerEntry[];
  closingBalancePaise: number;
}

function selectEntriesNewestFirst(executor: Executor) {
  return executor
    .selectFrom('ledgerEntries as entry')
    .leftJoin('paymentRecords as payment', 'payment.id', 'entry.id')
    .selectAll('entry')
    .select([
      sql<string | null>`(SELECT number FROM documents WHERE id = coalesce(entry.documentId, entry.settlementId))`.as(
        'documentNumber',
      ),
      sql<string | null>`payment.data ->> 'reference'`.as('reference'),
      sql<string | null>`payment.data ->> 'note'`.as('note'),
    ])
    .orderBy('entry.date', 'desc')
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc');
}

function addRunningBalances(entriesNewestFirst: DescribedEntry[], closingBalancePaise: number): LedgerEntry[] {
  let balancePaise = closingBalancePaise;
  return entriesNewestFirst.map((entry) => {
    const entryWithBalance = { ...entry, balancePaise };
    balancePaise -= entry.amountPaise;
    return entryWithBalance;
  });
}

/** Lists a party's entries from the newest. */
export async function listLedgerEntries(
  executor: Executor,
  partyId: string,
  cursor: LedgerCursor | null = null,
): Promise<Page<LedgerEntry, LedgerCursor>> {
  const { balancePaise: closingBalancePaise } = cursor ?? (await getParty(executor, partyId));
  let query = selectEntriesNewestFirst(executor).where('partyId', '=', partyId).limit(PAGE_SIZE);
  if (cursor)
    query = query.where(
      sql<boolean>`(date, createdAt, entry.id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
    );
  return createPage(
    addRunningBalances(await query.execute(), closingBalancePaise),
    ({ date, createdAt, id, balancePaise, amountPaise }) => ({
      date,
      createdAt,
      id,
      balancePaise: balancePaise - amountPaise,
    }),
  );
}

/** Works backward from the current balance, so it reads no entry older than `range`. */
export async function getPartyStatement(
  executor: Executor,
  partyId: string,
  range: DateRange,
): Promise<PartyStatement> {
  const party = await getParty(executor, partyId);
  const laterEntries = await executor
    .selectFrom('ledgerEntries')
    .select(sumColumn('amountPaise'))
    .where('partyId', '=', partyId)
    .where('date', '>', range.endDate)
    .executeTakeFirstOrThrow();
  const rows = await selectEntriesNewestFirst(executor)
    .where('partyId', '=', partyId)
    .where('date', '>=', range.startDate)
    .where('date', '<=', range.endDate)
    .execute();
  const closingBalancePaise = party.balancePaise - laterEntries.amountPaise;
  const entries = addRunningBalances(rows, closingBalancePaise).reverse();
  const [firstEntry] = entries;
  const openingBalancePaise = firstEntry ? firstEntry.balancePaise - firstEntry.amountPaise : closingBalancePaise;
  return { party, range, openingBalancePaise, entries, closingBalancePaise };
}

/** Lists the bill, notes, payments and refunds of one settlement from the newest. */
export function listSettlementEntries(executor: Executor, settlementId: string): Promise<DescribedEntry[]> {
  return selectEntriesNewestFirst(executor).where('settlementId', '=', settlementId).execute();
}
