import { allocateBalance, sumBy, type BusinessDocument, type PartyWithBalance } from '@pos/domain';
import { sql } from 'kysely';
import { listSettlementEntries } from '../ledger/list-entries.ts';
import { getParty } from '../parties/get-parties.ts';
import { sumColumn, type Executor } from '../sql/index.ts';

/** Money that can be paid back, and the settlement whose credit the refund must cite. */
export interface RefundShare {
  settlementId: string;
  amountPaise: number;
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

/** Takes up to `amountPaise` from the party's newest credits. A write-off is a credit, but nobody paid it. */
async function takePaidCredits(
  executor: Executor,
  partyId: string,
  amountPaise: number,
  excludedSettlementId = '',
): Promise<RefundShare[]> {
  if (amountPaise <= 0) return [];
  const { rows } = await sql<RefundShare>`
    SELECT settlementId, -sum(amountPaise) AS amountPaise FROM ledgerEntries INDEXED BY ledgerEntries_party
    WHERE partyId = ${partyId} AND kind != 'writeOff' AND settlementId != ${excludedSettlementId}
    GROUP BY settlementId HAVING sum(amountPaise) < 0 ORDER BY max(date) DESC, settlementId DESC`.execute(executor);
  return takeAmount(rows, amountPaise);
}

/** Returns the part of the party's advance that can be paid back. */
export function planAdvanceRefund(executor: Executor, party: PartyWithBalance): Promise<RefundShare[]> {
  return takePaidCredits(executor, party.id, -party.balancePaise);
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
  const writeOffs = await executor
    .selectFrom('ledgerEntries')
    .select(sumColumn('amountPaise'))
    .where('partyId', '=', party.id)
    .where('date', '>=', bill.date)
    .where('kind', '=', 'writeOff')
    .executeTakeFirstOrThrow();
  // What was written off since the bill was never paid, so it still counts as owed here.
  const owedPaise = Math.max(0, balancePaise - writeOffs.amountPaise);
  const advancePaise = creditPaise - owedPaise - sumAmounts(billShares);
  return [...billShares, ...(await takePaidCredits(executor, party.id, advancePaise, settlementId))];
}
