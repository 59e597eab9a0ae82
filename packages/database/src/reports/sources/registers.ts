import { getTaxPaise, sumTaxAmounts, type DateRange } from '@pos/domain';
import { sql } from 'kysely';
import { sumColumn, type Executor } from '../../sql/index.ts';
import { TAX_AMOUNT_COLUMNS } from '../summaries/line-summaries.ts';
import {
  addRoundOff,
  createChart,
  getNextCursor,
  isInRangeAfter,
  type ReportCursor,
  type ReportSource,
} from './report-source.ts';
import { salesSource } from './sales.ts';

type Register = 'sales' | 'purchases';

/** Selects the bills and notes of `register` that are not cancelled. */
export function selectRegister(
  executor: Executor,
  register: Register,
  range: DateRange,
  cursor: ReportCursor | null = null,
) {
  return executor
    .selectFrom('reportDocuments')
    .where('isSale', '=', sql.lit(register === 'sales' ? 1 : 0))
    .where('isCancelled', '=', 0)
    .where(isInRangeAfter(range, cursor));
}

function createPageLoader(register: Register): ReportSource['loadPage'] {
  return async (executor, { range }, { cursor, limit }) => {
    const rows = await selectRegister(executor, register, range, cursor)
      .select([
        'id',
        'date',
        'type as documentType',
        'number',
        'partyName',
        'gstin',
        'supplierBillNumber',
        'supplierBillDate',
      ])
      .select(TAX_AMOUNT_COLUMNS)
      .orderBy('date')
      .orderBy('id')
      .limit(limit)
      .execute();
    return {
      items: rows.map((row) => ({ key: row.id, cells: addRoundOff(row), link: { type: 'document', id: row.id } })),
      nextCursor: getNextCursor(rows, limit, (row) => [row.date, row.id]),
    };
  };
}

export const salesByBillSource: ReportSource = {
  loadOverview: async (executor, request) => ({ totals: (await salesSource.loadOverview(executor, request)).totals }),
  loadPage: createPageLoader('sales'),
};

export const purchaseTaxSource: ReportSource = {
  async loadOverview(executor, { range }) {
    const days = await selectRegister(executor, 'purchases', range)
      .select('date')
      .select(TAX_AMOUNT_COLUMNS.map(sumColumn))
      .groupBy('date')
      .execute();
    return { totals: addRoundOff(sumTaxAmounts(days)), chart: createChart(days, range, getTaxPaise) };
  },
  loadPage: createPageLoader('purchases'),
};
