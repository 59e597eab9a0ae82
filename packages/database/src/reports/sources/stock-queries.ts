import { addToDate, getFinancialYearRange, type BusinessDate, type DateRange } from '@pos/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Executor } from '../../sql/index.ts';
import { STOCK_BY_PRODUCT } from '../summaries/line-summaries.ts';
import { splitSummaryRows } from '../summaries/line-summary.ts';

/** Archived goods are included, so that archiving does not change the stock of a past date. */
export const GOODS_QUERIES = [
  sql`SELECT id, sortKey, purchasePricePaise FROM products WHERE reorderLevelMilli IS NOT NULL`,
  sql`SELECT id, sortKey, CAST(data ->> 'purchasePricePaise' AS INTEGER) AS purchasePricePaise
    FROM archivedProducts CROSS JOIN productRecords USING (id) WHERE NOT data ->> 'isService'`,
];

function selectPeriodValue(expression: string, period: string) {
  return sql`(SELECT ${sql.raw(expression)} FROM stockByProduct WHERE period = ${period} AND productId = goods.id)`;
}

/**
 * Describes what documents and stock entries moved in `range`, for a query that has the products as `goods`.
 * `join` follows that table, and `selectSum` takes an expression of `inMilli` and `outMilli`.
 */
export function describeMovements(range: DateRange, productCondition: RawBuilder<unknown>) {
  const { periods, lineRows } = splitSummaryRows(STOCK_BY_PRODUCT, range);
  return {
    join: sql`LEFT JOIN (
      SELECT productId, sum(inMilli) AS inMilli, sum(outMilli) AS outMilli FROM (
        ${lineRows} AND ${productCondition}
        UNION ALL
        SELECT productId, max(0, stockDeltaMilli), max(0, -stockDeltaMilli) FROM stockAdjustments
        WHERE ${productCondition} AND date BETWEEN ${range.startDate} AND ${range.endDate}
      ) GROUP BY productId
    ) AS moved ON moved.productId = goods.id`,
    selectSum: (expression: string) => {
      const terms = [sql.raw(expression), ...periods.map((period) => selectPeriodValue(expression, period))];
      return sql`(${sql.join(
        terms.map((term) => sql`coalesce(${term}, 0)`),
        sql` + `,
      )})`;
    },
  };
}

/** Returns null when nothing is dated after `date`. The range ends with a financial year, to read fewer rows. */
export async function findLaterRange(executor: Executor, date: BusinessDate): Promise<DateRange | null> {
  const { rows } = await sql<{ lastDate: BusinessDate | null }>`
    SELECT max(date) AS lastDate FROM (
      SELECT max(date) AS date FROM documents UNION ALL SELECT max(date) FROM stockAdjustments
    )`.execute(executor);
  const lastDate = rows[0]?.lastDate;
  if (!lastDate || lastDate <= date) return null;
  return { startDate: addToDate(date, { days: 1 }), endDate: getFinancialYearRange(lastDate).endDate };
}

/** Selects the stock of `goods` at the end of `date`, and the cost of their latest purchase until then. */
export function selectClosingStock(
  date: BusinessDate,
  laterRange: DateRange | null,
  goods: RawBuilder<unknown>,
  productCondition: RawBuilder<unknown>,
) {
  const later = laterRange && describeMovements(laterRange, productCondition);
  return sql`(
    SELECT goods.id, goods.sortKey, stockMilli - ${later?.selectSum('inMilli - outMilli') ?? 0} AS closingMilli,
      coalesce((
        SELECT round(costPaise * 1000.0 / stockQuantityMilli) FROM documentLines
        WHERE productId = goods.id AND documentType = 'purchase' AND date <= ${date}
        ORDER BY date DESC, createdAt DESC, documentId DESC, lineIndex DESC LIMIT 1
      ), purchasePricePaise) AS unitCostPaise
    FROM ${goods} AS goods
    CROSS JOIN productStock ON productStock.productId = goods.id AND stockEntryCount > 0
    ${later?.join ?? sql``})`;
}
