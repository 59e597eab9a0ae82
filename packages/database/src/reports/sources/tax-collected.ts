import { getChartUnit, getTaxPaise, sumBy, sumTaxAmounts, type DateRange, type ReportRow } from '@pos/domain';
import { sumColumn, type Executor } from '../../sql/index.ts';
import { TAX_AMOUNT_COLUMNS } from '../summaries/line-summaries.ts';
import { addTaxTotal, groupByPeriod, type ReportSource } from './report-source.ts';

function selectDays(executor: Executor, { startDate, endDate }: DateRange) {
  return executor.selectFrom('salesByRate').where('period', '>=', startDate).where('period', '<=', endDate);
}

export function listRateTotals(executor: Executor, range: DateRange) {
  return selectDays(executor, range)
    .select('gstRateBasisPoints')
    .select(TAX_AMOUNT_COLUMNS.map(sumColumn))
    .groupBy('gstRateBasisPoints')
    .orderBy('gstRateBasisPoints')
    .execute();
}

export const taxCollectedSource: ReportSource = {
  async loadOverview(executor, { range }) {
    const rateTotals = await listRateTotals(executor, range);
    const gstRates = rateTotals
      .filter((total) => total.gstRateBasisPoints > 0)
      .sort((first, second) => getTaxPaise(second) - getTaxPaise(first))
      .map((total) => total.gstRateBasisPoints);
    const allDays = await selectDays(executor, range)
      .select(['period as date', 'gstRateBasisPoints', 'cgstPaise', 'sgstPaise', 'igstPaise'])
      .execute();
    const unit = getChartUnit(range);
    const bars = groupByPeriod(allDays, range, unit).map(({ period, days }) => ({
      range: period,
      amountPaise: sumBy(days, getTaxPaise),
      otherRatesPaise: sumBy(days, (day) => (day.gstRateBasisPoints === gstRates[0] ? 0 : getTaxPaise(day))),
    }));
    return { totals: addTaxTotal(sumTaxAmounts(rateTotals)), chart: { unit, bars, gstRates } };
  },

  async loadPage(executor, { range }) {
    const items = (await listRateTotals(executor, range)).map((total): ReportRow => ({
      key: String(total.gstRateBasisPoints),
      cells: addTaxTotal(total),
      link: { type: 'lines', filter: { gstRateBasisPoints: total.gstRateBasisPoints } },
    }));
    return { items, nextCursor: null };
  },
};
