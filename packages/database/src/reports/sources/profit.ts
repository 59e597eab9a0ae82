import {
  BASIS_POINTS_PER_WHOLE,
  formatPeriod,
  getRowUnit,
  multiplyAndDivide,
  sumBy,
  type DateRange,
  type ReportRow,
} from '@pos/domain';
import { getShop } from '../../shop/queries.ts';
import type { Executor } from '../../sql/index.ts';
import { listExpenseDays } from './expenses.ts';
import { createChart, groupByPeriod, type ReportSource } from './report-source.ts';
import { listSalesDays, type SalesDay } from './sales-days.ts';

export type CostedSales = Pick<SalesDay, 'taxablePaise' | 'costPaise' | 'uncostedPaise'>;
type ProfitDay = CostedSales & Pick<SalesDay, 'date'> & { expensePaise: number };

/** Profit and margin cover only the lines with a known cost. The profit is null when no line has one. */
export function calculateProfit({ taxablePaise, costPaise, uncostedPaise }: CostedSales) {
  const costedPaise = taxablePaise - uncostedPaise;
  const profitPaise = costedPaise - costPaise;
  const isUnknown = uncostedPaise !== 0 && costedPaise === 0 && costPaise === 0;
  return {
    revenuePaise: taxablePaise,
    uncostedPaise,
    costPaise: isUnknown ? null : costPaise,
    profitPaise: isUnknown ? null : profitPaise,
    marginBasisPoints: costedPaise > 0 ? multiplyAndDivide([profitPaise, BASIS_POINTS_PER_WHOLE], costedPaise) : null,
  };
}

async function listProfitDays(executor: Executor, range: DateRange): Promise<ProfitDay[]> {
  const claimsGst = (await getShop(executor)).registration === 'regular';
  const salesDays = await listSalesDays(executor, range);
  const expenseDays = await listExpenseDays(executor, { range });
  return [
    ...salesDays.map((day) => ({ ...day, expensePaise: 0 })),
    ...expenseDays.map(({ date, totalPaise, taxPaise }) => ({
      date,
      taxablePaise: 0,
      costPaise: 0,
      uncostedPaise: 0,
      expensePaise: claimsGst ? totalPaise - taxPaise : totalPaise,
    })),
  ];
}

function sumProfit(days: ProfitDay[]) {
  const expensePaise = sumBy(days, (day) => day.expensePaise);
  const profit = calculateProfit({
    taxablePaise: sumBy(days, (day) => day.taxablePaise),
    costPaise: sumBy(days, (day) => day.costPaise),
    uncostedPaise: sumBy(days, (day) => day.uncostedPaise),
  });
  return {
    ...profit,
    expensePaise,
    netProfitPaise: profit.profitPaise === null ? null : profit.profitPaise - expensePaise,
  };
}

export const profitSource: ReportSource = {
  async loadOverview(executor, { range }) {
    const days = await listProfitDays(executor, range);
    return { totals: sumProfit(days), chart: createChart(days, range, (day) => calculateProfit(day).profitPaise ?? 0) };
  },

  async loadPage(executor, { range, language }) {
    const items = groupByPeriod(await listProfitDays(executor, range), range, getRowUnit(range))
      .filter(({ days }) => days.length > 0)
      .map(({ period, days }): ReportRow => ({
        key: period.startDate,
        cells: { period: formatPeriod(period, language), ...sumProfit(days) },
        link: { type: 'report', name: 'profitByProduct', range: period },
      }));
    return { items, nextCursor: null };
  },
};
