import { WITHDRAWN_RATES, type DateRange, type FilingProblem } from '@pos/domain';
import { sql } from 'kysely';
import type { Database } from '../../database.ts';
import { getShop } from '../../shop/queries.ts';
import { createValueList, type Executor } from '../../sql/index.ts';
import { selectProductField } from '../sources/hsn.ts';
import { SALES_BY_HSN } from '../summaries/line-summaries.ts';
import { selectSummaryRows } from '../summaries/line-summary.ts';
import { readSummaries } from '../summaries/update-summaries.ts';

export const MAX_PROBLEM_COUNT_PER_CHECK = 20;

/** Lists the items from the one with the highest sales. */
async function listMissingHsnCodes(executor: Executor, range: DateRange): Promise<FilingProblem[]> {
  const { rows } = await sql<FilingProblem>`
    SELECT 'missingHsn' AS type, lookupProductId AS productId, ${selectProductField('name', 'lookupProductId')} AS itemName
    FROM ${selectSummaryRows(SALES_BY_HSN, range)} WHERE savedHsn = ''
    GROUP BY lookupProductId HAVING ${selectProductField('hsn', 'lookupProductId')} IS NULL
    ORDER BY sum(taxablePaise) DESC LIMIT ${MAX_PROBLEM_COUNT_PER_CHECK}`.execute(executor);
  return rows;
}

/** Only invoices count, because a note must use the rate of its invoice. */
async function listWithdrawnRates(executor: Executor, range: DateRange): Promise<FilingProblem[]> {
  const problems: FilingProblem[] = [];
  for (const { gstRateBasisPoints, startDate, exemptHeadings } of WITHDRAWN_RATES) {
    const { rows } = await sql<FilingProblem>`
      SELECT DISTINCT 'withdrawnRate' AS type, gstRateBasisPoints, coalesce(line.productId, '') AS productId,
        ${selectProductField('name', 'line.productId')} AS itemName
      FROM documents CROSS JOIN documentLines AS line ON line.documentId = documents.id
      WHERE documents.date IN (
          SELECT period FROM salesByRate WHERE period BETWEEN max(${startDate}, ${range.startDate}) AND ${range.endDate}
            AND gstRateBasisPoints = ${gstRateBasisPoints}
        )
        AND documentType = 'invoice' AND gstRateBasisPoints = ${gstRateBasisPoints}
        AND substr(coalesce(hsn, ${selectProductField('hsn', 'line.productId')}, ''), 1, 4) NOT IN ${createValueList(exemptHeadings)}
      LIMIT ${MAX_PROBLEM_COUNT_PER_CHECK}`.execute(executor);
    problems.push(...rows);
  }
  return problems.slice(0, MAX_PROBLEM_COUNT_PER_CHECK);
}

/** A series may start at any number, and a cancelled bill keeps its number, so neither is a gap. */
async function listNumberingProblems(executor: Executor, { startDate, endDate }: DateRange): Promise<FilingProblem[]> {
  const { rows } = await sql<{ id: string; number: string; step: number }>`
    SELECT id, number, sequenceNumber - (
      SELECT sequenceNumber FROM documents AS other
      WHERE (other.type, other.seriesLetter, other.financialYear) = (sale.type, sale.seriesLetter, sale.financialYear)
        AND (other.sequenceNumber, other.id) < (sale.sequenceNumber, sale.id)
      ORDER BY sequenceNumber DESC LIMIT 1
    ) AS step
    FROM documents AS sale
    WHERE date BETWEEN ${startDate} AND ${endDate} AND +type IN ('invoice', 'return', 'creditNote')
      AND step != 1 AND NOT (step = 0 AND isCancelled)
    ORDER BY date, createdAt LIMIT ${MAX_PROBLEM_COUNT_PER_CHECK}`.execute(executor);
  return rows.map(({ id, number, step }) =>
    step === 0
      ? { type: 'repeatedNumber', number, documentId: id }
      : { type: 'numberGap', number, missingCount: step - 1 },
  );
}

/** Lists what an accountant would send back about the sales of `range`. */
export function listFilingProblems(database: Database, range: DateRange): Promise<FilingProblem[]> {
  return readSummaries(database, async (executor) => {
    const { registration, gstin } = await getShop(executor);
    const problems: FilingProblem[] =
      registration !== 'unregistered' && gstin === null ? [{ type: 'missingGstin' }] : [];
    if (registration === 'regular')
      problems.push(...(await listMissingHsnCodes(executor, range)), ...(await listWithdrawnRates(executor, range)));
    return [...problems, ...(await listNumberingProblems(executor, range))];
  });
}
