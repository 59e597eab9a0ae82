import type { BusinessDate, DateRange, TaxAmounts } from '@pos/domain';
import { sql } from 'kysely';
import type { Executor } from '../../sql/index.ts';
import { selectSums } from './report-source.ts';

/** The net sales of one day. `totalPaise` includes the round-off of its documents. */
export interface SalesDay extends TaxAmounts {
  date: BusinessDate;
  costPaise: number;
  uncostedPaise: number;
  billCount: number;
  returnedPaise: number;
}

/** Omits the days without a sale or a return. */
export async function listSalesDays(executor: Executor, { startDate, endDate }: DateRange): Promise<SalesDay[]> {
  const { rows } = await sql<SalesDay>`
    SELECT lines.*, sum(iif(type = 'invoice', rowCount, 0)) AS billCount,
      sum(iif(type = 'invoice', 0, totalPaise)) AS returnedPaise,
      sum(iif(type = 'invoice', totalPaise, -totalPaise)) AS totalPaise
    FROM (
      SELECT period AS date, ${selectSums(['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'costPaise', 'uncostedPaise'])}
      FROM salesByRate WHERE period BETWEEN ${startDate} AND ${endDate} GROUP BY period
    ) AS lines
    CROSS JOIN dailyDocumentTotals USING (date)
    WHERE type IN ('invoice', 'return', 'creditNote') GROUP BY date`.execute(executor);
  return rows;
}
