import type { BusinessDate, PartyWithBalance } from '@pos/domain';
import { sql } from 'kysely';
import { getOpeningEntryId } from '../ledger/create-entries.ts';
import { planAdvanceRefund, sumAmounts } from '../payments/plan-refund.ts';
import {
  createPage,
  createValueList,
  getNameCursor,
  listIdsByName,
  PAGE_SIZE,
  type Executor,
  type NameCursor,
  type Page,
} from '../sql/index.ts';
import { findParties, getParty } from './get-parties.ts';
import { createPartyCondition, type PartyFilter } from './search-parties.ts';

/** In the order of the list. A party is in the first section that fits. */
const ACCOUNT_SECTIONS = ['dueToday', 'overdue', 'other'] as const;
export type AccountSection = (typeof ACCOUNT_SECTIONS)[number];

export interface Account extends PartyWithBalance {
  /** The sum of the overdue debits, and the earliest of their due dates. */
  overdue: { amountPaise: number; dueDate: BusinessDate } | null;
}
export interface AccountDetail extends Account {
  /** The overdue amount plus the unpaid opening balance, which a lump sum settles first. */
  oldDuesPaise: number;
  /** The part of an advance that was paid, and not written off. */
  refundablePaise: number;
}
export type SectionedAccount = Account & { section: AccountSection };
export type AccountCursor = NameCursor & { section: AccountSection };

export interface AccountFilter extends PartyFilter {
  isArchived: boolean;
  today: BusinessDate;
}

export async function getOverdueByPartyId(executor: Executor, partyIds: string[], today: BusinessDate) {
  const { rows } = await sql<{ partyId: string; amountPaise: number; dueDate: BusinessDate }>`
    SELECT partyId, sum(outstandingPaise) AS amountPaise, min(dueDate) AS dueDate FROM debits
    WHERE partyId IN ${createValueList(partyIds)} AND outstandingPaise > 0 AND dueDate < ${today}
    GROUP BY partyId`.execute(executor);
  return new Map(rows.map(({ partyId, ...overdue }) => [partyId, overdue]));
}

export async function getAccount(executor: Executor, partyId: string, today: BusinessDate): Promise<AccountDetail> {
  const party = await getParty(executor, partyId);
  const overdue = (await getOverdueByPartyId(executor, [partyId], today)).get(partyId) ?? null;
  const openingDebit = await executor
    .selectFrom('debits')
    .select('outstandingPaise')
    .where('settlementId', '=', getOpeningEntryId(partyId))
    .executeTakeFirst();
  return {
    ...party,
    overdue,
    oldDuesPaise: (overdue?.amountPaise ?? 0) + (openingDebit?.outstandingPaise ?? 0),
    refundablePaise: sumAmounts(await planAdvanceRefund(executor, party)),
  };
}

function getSectionCondition(section: AccountSection, { type, today }: AccountFilter) {
  const isDueToday = sql<boolean>`id IN (SELECT partyId FROM debits
    WHERE outstandingPaise > 0 AND partyType = ${type} AND dueDate = ${today} AND partyId IS NOT NULL)`;
  const isOverdue = sql`EXISTS (SELECT 1 FROM debits WHERE outstandingPaise > 0 AND partyId = parties.id AND dueDate < ${today})`;
  return {
    dueToday: isDueToday,
    overdue: sql<boolean>`NOT ${isDueToday} AND ${isOverdue}`,
    other: sql<boolean>`NOT ${isDueToday} AND NOT ${isOverdue}`,
  }[section];
}

/** Returns the sum of the positive balances in each section that has one. */
export async function sumAccountSections(
  executor: Executor,
  filter: AccountFilter,
): Promise<Partial<Record<AccountSection, number>>> {
  const section = sql<AccountSection>`CASE
    WHEN ${getSectionCondition('dueToday', filter)} THEN 'dueToday'
    WHEN ${getSectionCondition('overdue', filter)} THEN 'overdue'
    ELSE 'other' END`;
  const rows = await executor
    .selectFrom('parties')
    .innerJoin('partyBalances', 'partyId', 'id')
    .select([section.as('section'), sql<number>`sum(balancePaise)`.as('totalPaise')])
    .where(await createPartyCondition(executor, filter, filter.isArchived))
    .where('balancePaise', '>', 0)
    .groupBy('section')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.section, row.totalPaise]));
}

/** Lists parties by section, and by name within each. */
export async function listAccounts(
  executor: Executor,
  filter: AccountFilter,
  cursor: AccountCursor | null = null,
): Promise<Page<SectionedAccount, AccountCursor>> {
  const condition = await createPartyCondition(executor, filter, filter.isArchived);
  const accounts: SectionedAccount[] = [];
  for (const section of ACCOUNT_SECTIONS.slice(cursor ? ACCOUNT_SECTIONS.indexOf(cursor.section) : 0)) {
    if (accounts.length === PAGE_SIZE) break;
    // The unary plus makes SQLite look up the few parties that are due today, and not read the whole name index.
    const filterCondition = section === 'dueToday' ? sql`+(${condition})` : condition;
    const ids = await listIdsByName(executor, 'parties', {
      condition: sql<boolean>`${filterCondition} AND ${getSectionCondition(section, filter)}`,
      cursor: cursor?.section === section ? cursor : null,
      limit: PAGE_SIZE - accounts.length,
    });
    const overdueByPartyId = await getOverdueByPartyId(executor, ids, filter.today);
    for (const party of await findParties(executor, ids)) {
      accounts.push({ ...party, section, overdue: overdueByPartyId.get(party.id) ?? null });
    }
  }
  return createPage(accounts, (account) => ({ ...getNameCursor(account), section: account.section }));
}
