import type { BusinessDate, DateRange, SalesLineFilter } from '@pos/domain';
import { sql } from 'kysely';
import type { Database } from '../database.ts';
import type { DocumentCursor } from '../documents/list-documents.ts';
import { createPage, PAGE_SIZE, type Page } from '../sql/index.ts';
import { selectProductField } from './sources/hsn.ts';
import { applySalesSign, SALES_LINE_CONDITION } from './summaries/line-summaries.ts';
import { readSummaries } from './summaries/update-summaries.ts';

export interface MatchingSale {
  id: string;
  number: string;
  date: BusinessDate;
  createdAt: number;
  partyName: string | null;
  /** The total of the matching lines alone. It is negative for a note. */
  amountPaise: number;
}

function createLineCondition({ hsn, gstRateBasisPoints, productId }: SalesLineFilter) {
  const conditions = [sql.raw(SALES_LINE_CONDITION)];
  if (gstRateBasisPoints !== undefined) conditions.push(sql`line.gstRateBasisPoints = ${gstRateBasisPoints}`);
  if (productId !== undefined) conditions.push(sql`coalesce(line.productId, '') = ${productId}`);
  if (hsn !== undefined)
    conditions.push(sql`coalesce(line.hsn, ${selectProductField('hsn', 'line.productId')}, '') = ${hsn}`);
  return sql.join(conditions, sql` AND `);
}

/**
 * The summaries give the newest days that have a match, so a page does not read the whole range. It needs at most one
 * for each row, and the cursor's own day, whose matches may all be on earlier pages.
 */
function createDateCondition(range: DateRange, { hsn, gstRateBasisPoints, productId }: SalesLineFilter) {
  const hasRate = gstRateBasisPoints === undefined ? sql`true` : sql`gstRateBasisPoints = ${gstRateBasisPoints}`;
  const conditions = [sql`true`];
  if (hsn !== undefined) {
    conditions.push(sql`EXISTS (
      SELECT 1 FROM salesByHsn WHERE period = day.period AND savedHsn IN (${hsn}, '') AND ${hasRate}
        AND (savedHsn != '' OR coalesce(${selectProductField('hsn', 'lookupProductId')}, '') = ${hsn}))`);
  }
  if (productId !== undefined) {
    // Lines that moved no stock are summed only by month, so each day of such a month is checked.
    conditions.push(sql`EXISTS (
      SELECT 1 FROM stockLines CROSS JOIN documentLines AS line USING (documentId, lineIndex)
      WHERE stockLines.productId = ${productId} AND stockLines.date = day.period AND ${sql.raw(SALES_LINE_CONDITION)}
      UNION ALL
      SELECT 1 FROM salesByProduct AS month CROSS JOIN documents ON documents.date = day.period
      CROSS JOIN documentLines AS line ON line.documentId = documents.id
      WHERE month.period = substr(day.period, 1, 7) AND month.productId = ${productId} AND unstockedLineCount > 0
        AND ${createLineCondition({ productId })})`);
  }
  return sql`date IN (
    SELECT period FROM salesByRate AS day WHERE period BETWEEN ${range.startDate} AND ${range.endDate} AND ${hasRate}
    GROUP BY period HAVING ${sql.join(conditions, sql` AND `)} ORDER BY period DESC LIMIT ${sql.lit(PAGE_SIZE + 1)})`;
}

/** Lists the invoices and notes in `range` that have a line matching `filter`, from the newest. */
export async function listMatchingSales(
  database: Database,
  range: DateRange,
  filter: SalesLineFilter,
  cursor: DocumentCursor | null = null,
): Promise<Page<MatchingSale, DocumentCursor>> {
  const remainingRange = { ...range, endDate: cursor?.date ?? range.endDate };
  const matchingLines = sql`FROM documentLines AS line WHERE line.documentId = documents.id AND ${createLineCondition(filter)}`;
  const query = sql<MatchingSale>`
    SELECT id, number, date, createdAt, partyName,
      (SELECT sum(${sql.raw(applySalesSign('line.totalPaise'))}) ${matchingLines}) AS amountPaise
    FROM documents
    WHERE ${createDateCondition(remainingRange, filter)} AND EXISTS (SELECT 1 ${matchingLines})
      AND ${cursor ? sql`(+date, createdAt, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})` : sql`true`}
    ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`;
  const { rows } = await readSummaries(database, (executor) => query.execute(executor));
  return createPage(rows, ({ date, createdAt, id }) => ({ date, createdAt, id }));
}
