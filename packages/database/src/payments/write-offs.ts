import { getCancellationId, sumBy, type BusinessDate } from '@pos/domain';
import { sql } from 'kysely';
import { sumColumn, type Executor } from '../sql/index.ts';

/** The part of a note or cancellation that the payments citing its bill do not cover. */
interface BillReduction {
  billDate: BusinessDate;
  amountPaise: number;
}

export async function sumWriteOffsSince(executor: Executor, partyId: string, startDate: BusinessDate): Promise<number> {
  const { amountPaise } = await executor
    .selectFrom('ledgerEntries')
    .select(sumColumn('amountPaise'))
    .where('partyId', '=', partyId)
    .where('date', '>=', startDate)
    .where('kind', '=', 'writeOff')
    .executeTakeFirstOrThrow();
  return -amountPaise;
}

/** Lists the reductions made from `startDate`, from that of the oldest bill. A corrected bill counts net of its copy. */
async function listBillReductions(executor: Executor, partyId: string, startDate: BusinessDate) {
  const { rows } = await sql<BillReduction>`
    SELECT bill.data ->> 'date' AS billDate, min(reducedPaise, bill.data ->> '$.totals.totalPaise' + (
      SELECT total(amountPaise) FROM ledgerEntries WHERE settlementId = bill.data ->> 'settlementId' AND kind = 'payment'
    )) AS amountPaise
    FROM (
      SELECT citedDocumentId AS id, totalPaise AS reducedPaise
      FROM ledgerEntries AS entry CROSS JOIN documents USING (id)
      WHERE entry.partyId = ${partyId} AND entry.date >= ${startDate}
        AND kind IN ('return', 'creditNote', 'purchaseReturn')
      UNION ALL
      SELECT id, totalPaise - (SELECT total(totalPaise) FROM documents WHERE replacesDocumentId = cancelled.id)
      FROM documents AS cancelled INDEXED BY documents_cancelled
      WHERE partyId = ${partyId} AND isCancelled AND type IN ('invoice', 'purchase')
        AND (SELECT data ->> 'date' FROM cancellationRecords WHERE id = ${getCancellationId('')} || cancelled.id) >= ${startDate}
    ) CROSS JOIN documentRecords AS bill USING (id)
    ORDER BY billDate`.execute(executor);
  return rows.filter((reduction) => reduction.amountPaise > 0);
}

/** Returns what was written off on bills that were then returned or cancelled, from `startDate`. Nobody paid it. */
export async function sumReleasedWriteOffs(
  executor: Executor,
  partyId: string,
  startDate: BusinessDate,
): Promise<number> {
  const reductions = await listBillReductions(executor, partyId, startDate);
  if (!reductions[0]) return 0;
  return Math.min(
    await sumWriteOffsSince(executor, partyId, reductions[0].billDate),
    sumBy(reductions, (reduction) => reduction.amountPaise),
  );
}
