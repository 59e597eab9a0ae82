import { formatItemName, getUnitLabel, type Language, type ReportRow } from '@pos/domain';
import { sql } from 'kysely';
import { parseRecord } from '../../records/read-records.ts';
import { getNextCursor, type ReportSource } from './report-source.ts';
import { describeMovements, findLaterRange, GOODS_QUERIES, selectClosingStock } from './stock-queries.ts';

interface StockRow {
  id: string;
  sortKey: string;
  data: string;
  inMilli: number;
  outMilli: number;
  closingMilli: number;
  unitCostPaise: number | null;
  stockValuePaise: number | null;
}

/** Negative stock has no value. */
const STOCK_VALUE = sql`round(max(0, closingMilli) / 1000.0 * unitCostPaise)`;

function createRow({ id, data, sortKey, ...figures }: StockRow, language: Language): ReportRow {
  const product = parseRecord<'product'>(data);
  return {
    key: id,
    cells: {
      ...figures,
      itemName: formatItemName(product, language),
      unit: getUnitLabel(product.unit, language, figures.closingMilli),
      openingMilli: figures.closingMilli - figures.inMilli + figures.outMilli,
    },
    link: { type: 'stock', id },
  };
}

export const stockSource: ReportSource = {
  async loadOverview(executor, { range }) {
    const laterRange = await findLaterRange(executor, range.endDate);
    // Summed separately, because SQLite copies every row of a UNION that feeds an aggregate.
    const values = GOODS_QUERIES.map(
      (goods) =>
        sql`(SELECT total(${STOCK_VALUE}) FROM ${selectClosingStock(range.endDate, laterRange, sql`(${goods})`, sql`true`)})`,
    );
    const { rows } = await sql<{ stockValuePaise: number }>`
      SELECT ${sql.join(values, sql` + `)} AS stockValuePaise`.execute(executor);
    return { totals: { ...rows[0] } };
  },

  /** Lists, by name, the goods that tracked stock at the end of the range. */
  async loadPage(executor, { range, language }, { cursor, limit }) {
    const { endDate } = range;
    const [sortKey, id] = cursor ?? ['', ''];
    const isOnPage = sql`productId IN (SELECT id FROM page)`;
    const movements = describeMovements(range, isOnPage);
    const laterRange = await findLaterRange(executor, endDate);
    const { rows } = await sql<StockRow>`
      WITH page AS MATERIALIZED (
        SELECT * FROM (${sql.join(GOODS_QUERIES, sql` UNION ALL `)}) AS goods WHERE (sortKey, id) > (${sortKey}, ${id}) AND (
          EXISTS (SELECT 1 FROM stockAdjustments WHERE productId = goods.id AND date <= ${endDate})
          OR EXISTS (SELECT 1 FROM documentLines WHERE productId = goods.id AND documentType = 'purchase' AND date <= ${endDate})
        ) ORDER BY sortKey, id LIMIT ${limit}
      )
      SELECT goods.*, data, ${STOCK_VALUE} AS stockValuePaise,
        ${movements.selectSum('inMilli')} AS inMilli, ${movements.selectSum('outMilli')} AS outMilli
      FROM ${selectClosingStock(endDate, laterRange, sql`page`, isOnPage)} AS goods
      CROSS JOIN productRecords USING (id) ${movements.join}
      ORDER BY sortKey, id`.execute(executor);
    return {
      items: rows.map((row) => createRow(row, language)),
      nextCursor: getNextCursor(rows, limit, (row) => [row.sortKey, row.id]),
    };
  },
};
