import { formatPeriod, getRowUnit, sumBy, sumTaxAmounts, type ReportRow } from '@pos/domain';
import { addRoundOff, createChart, groupByPeriod, type ReportSource } from './report-source.ts';
import { listSalesDays, type SalesDay } from './sales-days.ts';

function sumSales(days: SalesDay[]) {
  const amounts = addRoundOff(sumTaxAmounts(days));
  const returnedPaise = sumBy(days, (day) => day.returnedPaise);
  return {
    ...amounts,
    billCount: sumBy(days, (day) => day.billCount),
    invoicedPaise: amounts.totalPaise + returnedPaise,
    returnedPaise,
    netSalesPaise: amounts.totalPaise,
  };
}

export const salesSource: ReportSource = {
  async loadOverview(executor, { range }) {
    const days = await listSalesDays(executor, range);
    return { totals: sumSales(days), chart: createChart(days, range, (day) => day.totalPaise) };
  },

  async loadPage(executor, { range, language }) {
    const items = groupByPeriod(await listSalesDays(executor, range), range, getRowUnit(range))
      .filter(({ days }) => days.length > 0)
      .map(({ period, days }): ReportRow => ({
        key: period.startDate,
        cells: { period: formatPeriod(period, language), ...sumSales(days) },
        link: { type: 'report', name: 'salesByBill', range: period },
      }));
    return { items, nextCursor: null };
  },
};
