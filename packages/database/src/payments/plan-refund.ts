import { allocateBalance, sumBy, type BusinessDate, type BusinessDocument, type PartyWithBalance } from '@pos/domain';
import { sql } from 'kysely';
import { listSettlementEntries } from '../ledger/list-entries.ts';
import { getParty } from '../parties/get-parties.ts';
import { createValueList, type Executor } from '../sql/index.ts';
import { sumReleasedWriteOffs, sumWriteOffsSince } from './write-offs.ts';

/** Money that can be paid back, and the settlement whose credit the refund must cite. */
export interface RefundShare {
  settlementId: string;
  amountPaise: number;
}

interface PaidCredit extends RefundShare {
  date: BusinessDate;
}

export function sumAmounts(items: readonly { amountPaise: number }[]): number {
  return sumBy(items, (item) => item.amountPaise);
}

/** Returns the first of `sources` that together reach `amountPaise`, with the last one reduced to fit. */
export function takeAmount<Source extends { amountPaise: number }>(
  sources: readonly Source[],
  amountPaise: number,
): Source[] {
  return allocateBalance(amountPaise, sources)
    .map(({ debit: source, outstandingPaise }) => ({ ...source, amountPaise: outstandingPaise }))
    .filter((source) => source.amountPaise > 0);
}

/** Returns the party's newest credit outside `excludedIds`. A write-off is a credit, but nobody paid it. */
async function findPaidCredit(executor: Executor, partyId: string, excludedIds: string[]) {
  const { rows } = await sql<PaidCredit>`
    SELECT settlementId, date, creditPaise AS amountPaise FROM (
      SELECT *, -(SELECT sum(amountPaise) FROM ledgerEntries WHERE settlementId = entry.settlementId) AS creditPaise
      FROM ledgerEntries AS entry
    )
    WHERE partyId = ${partyId} AND kind != 'writeOff' AND settlementId NOT IN ${createValueList(excludedIds)}
      AND creditPaise > 0
    ORDER BY date DESC, createdAt DESC, id DESC LIMIT 1`.execute(executor);
  return rows[0];
}

/** Takes up to `amountPaise` from the party's newest credits, and reads no entry older than the last one taken. */
async function takePaidCredits(
  executor: Executor,
  partyId: string,
  amountPaise: number,
  excludedSettlementIds: string[] = [],
): Promise<PaidCredit[]> {
  const credits: PaidCredit[] = [];
  while (sumAmounts(credits) < amountPaise) {
    const takenIds = credits.map((credit) => credit.settlementId);
    const credit = await findPaidCredit(executor, partyId, [...excludedSettlementIds, ...takenIds]);
    if (!credit) break;
    credits.push(credit);
  }
  return takeAmount(credits, amountPaise);
}

function getRefundShare({ settlementId, amountPaise }: PaidCredit): RefundShare {
  return { settlementId, amountPaise };
}

/** Returns the part of the party's advance that was paid, and so can be paid back. */
export async function planAdvanceRefund(executor: Executor, party: PartyWithBalance): Promise<RefundShare[]> {
  const advancePaise = -party.balancePaise;
  const credits = await takePaidCredits(executor, party.id, advancePaise);
  const oldestCredit = credits.at(-1);
  if (!oldestCredit) return [];
  const unpaidPaise = await sumReleasedWriteOffs(executor, party.id, oldestCredit.date);
  return takeAmount(credits, advancePaise - unpaidPaise).map(getRefundShare);
}

/**
 * Returns the money that can be paid back once `bill` is lowered by `creditPaise`: first what was paid against the
 * bill itself, then lump sums that become an advance.
 */
export async function planBillRefund(
  executor: Executor,
  bill: BusinessDocument,
  creditPaise: number,
): Promise<RefundShare[]> {
  const { settlementId, party } = bill;
  const unsettledPaise = sumAmounts(await listSettlementEntries(executor, settlementId));
  const billShares = takeAmount([{ settlementId, amountPaise: creditPaise }], creditPaise - unsettledPaise);
  if (!party) return billShares;

  const { balancePaise } = await getParty(executor, party.id);
  // What was written off since the bill was never paid, so it still counts as owed here.
  const owedPaise = Math.max(0, balancePaise + (await sumWriteOffsSince(executor, party.id, bill.date)));
  const advancePaise = creditPaise - owedPaise - sumAmounts(billShares);
  const credits = await takePaidCredits(executor, party.id, advancePaise, [settlementId]);
  return [...billShares, ...credits.map(getRefundShare)];
}
