import {
  sumBy,
  type DateRange,
  type GstReturnData,
  type NumberRun,
  type Supply,
  type SupplyDocument,
} from '@pos/domain';
import { sql } from 'kysely';
import type { Database } from '../../database.ts';
import type { SqlBoolean } from '../../schema/table-definition.ts';
import { sumColumn, type Executor } from '../../sql/index.ts';
import { listExpenseDays } from '../sources/expenses.ts';
import { listHsnTotals } from '../sources/hsn.ts';
import { selectRegister } from '../sources/registers.ts';
import { selectSums } from '../sources/report-source.ts';
import { SALES_BY_HSN, SALES_BY_RATE, TAX_AMOUNT_COLUMNS } from '../summaries/line-summaries.ts';
import { selectLineColumns } from '../summaries/line-summary.ts';
import { readSummaries } from '../summaries/update-summaries.ts';

type SupplyRow = Omit<Supply, 'document' | 'isIntraState'> & { documentId: string | null; isIntraState: SqlBoolean };

/** Bills that the shop made under another registration belong in no regular return. */
function isReturnSale({ startDate, endDate }: DateRange) {
  return sql`sale.date BETWEEN ${startDate} AND ${endDate} AND isSale AND registration = 'regular'`;
}

/** A cancelled document has no lines. */
function selectSalesLines(range: DateRange) {
  return sql`FROM reportDocuments AS sale CROSS JOIN documentLines AS line ON line.documentId = sale.id WHERE ${isReturnSale(range)}`;
}

async function listSupplies(executor: Executor, range: DateRange): Promise<Supply[]> {
  const documents = await selectRegister(executor, 'sales', range)
    .select(['id', 'type', 'number', 'date', 'partyName', 'gstin', sql<number>`abs(totalPaise)`.as('totalPaise')])
    .where('supplyClass', '!=', 'b2cs')
    .execute();
  const documentsById = new Map<string | null, SupplyDocument>(documents.map((row) => [row.id, row]));
  const keys = sql`documentId, placeOfSupplyStateCode, gstRateBasisPoints, zeroRateType, isIntraState, supplyClass`;
  const { rows } = await sql<SupplyRow>`
    SELECT ${keys}, ${selectSums(TAX_AMOUNT_COLUMNS)} FROM (
      SELECT iif(supplyClass = 'b2cs', NULL, sale.id) AS documentId, placeOfSupplyStateCode, zeroRateType, isIntraState,
        supplyClass, ${selectLineColumns(SALES_BY_RATE)}
      ${selectSalesLines(range)}
    ) GROUP BY ${keys} ORDER BY ${keys}`.execute(executor);
  return rows.map(({ documentId, isIntraState, ...supply }) => ({
    ...supply,
    isIntraState: isIntraState === 1,
    document: documentsById.get(documentId) ?? null,
  }));
}

/** A backdated bill or a new prefix splits a series, so that each run holds exactly the numbers that it spans. */
async function listNumberRuns(executor: Executor, range: DateRange): Promise<NumberRun[]> {
  const { rows } = await sql<NumberRun>`
    SELECT type, numbers ->> '$[0]' AS firstNumber, numbers ->> '$[#-1]' AS lastNumber, documentCount, cancelledCount FROM (
      SELECT type, json_group_array(number ORDER BY sequenceNumber) AS numbers, count(*) AS documentCount,
        sum(isCancelled) AS cancelledCount
      FROM (
        SELECT *, sequenceNumber - dense_rank() OVER (PARTITION BY type, prefix ORDER BY sequenceNumber) AS runOffset FROM (
          SELECT type, number, sequenceNumber, isCancelled, rtrim(number, '0123456789') AS prefix
          FROM reportDocuments AS sale WHERE ${isReturnSale(range)}
        )
      ) GROUP BY type, prefix, runOffset ORDER BY type, prefix, runOffset
    )`.execute(executor);
  return rows;
}

/** Reads what GSTR-1 and GSTR-3B need. `range` is a month or a quarter. */
export function loadGstReturnData(database: Database, range: DateRange): Promise<GstReturnData> {
  return readSummaries(database, async (executor) => {
    const selectHsnRows = (comparison: '=' | '!=') =>
      sql`(SELECT ${selectLineColumns(SALES_BY_HSN)} ${selectSalesLines(range)} AND supplyClass ${sql.raw(comparison)} 'b2b')`;
    return {
      range,
      supplies: await listSupplies(executor, range),
      hsnTotals: {
        b2b: await listHsnTotals(executor, selectHsnRows('=')),
        b2c: await listHsnTotals(executor, selectHsnRows('!=')),
      },
      numberRuns: await listNumberRuns(executor, range),
      purchases: await selectRegister(executor, 'purchases', range)
        .select(TAX_AMOUNT_COLUMNS.map(sumColumn))
        .where('gstin', 'is not', null)
        .where('registration', '=', 'regular')
        .executeTakeFirstOrThrow(),
      expenseGstPaise: sumBy(await listExpenseDays(executor, { range }), (day) => day.taxPaise),
    };
  });
}
