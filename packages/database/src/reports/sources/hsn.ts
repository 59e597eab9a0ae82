import {
  formatQuantityWithUnit,
  getUnitLabel,
  groupItems,
  sumTaxAmounts,
  type Group,
  type HsnTotal,
  type Language,
  type ReportCells,
  type ReportRow,
} from '@pos/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Executor } from '../../sql/index.ts';
import { SALES_BY_HSN } from '../summaries/line-summaries.ts';
import { selectSummaryRows } from '../summaries/line-summary.ts';
import { addTaxTotal, selectSums, type ReportSource } from './report-source.ts';
import { taxCollectedSource } from './tax-collected.ts';

/** Selects the current value of `field` of the product in `idColumn`, or null. */
export function selectProductField(field: 'hsn' | 'name' | 'unit', idColumn: string) {
  return sql`(SELECT data ->> ${sql.lit(field)} FROM productRecords WHERE productRecords.id = ${sql.ref(idColumn)})`;
}

/** `summaryRows` is a subquery with the columns of `SALES_BY_HSN`. */
export async function listHsnTotals(executor: Executor, summaryRows: RawBuilder<unknown>): Promise<HsnTotal[]> {
  const { rows } = await sql<HsnTotal>`
    SELECT *, ${selectProductField('name', 'sampleProductId')} AS sampleItemName FROM (
      SELECT iif(savedHsn = '', ${selectProductField('hsn', 'lookupProductId')}, savedHsn) AS hsn, gstRateBasisPoints,
        iif(savedUnit = '', coalesce(${selectProductField('unit', 'lookupProductId')}, 'piece'), savedUnit) AS unit,
        ${selectSums(Object.keys(SALES_BY_HSN.sums))}, min(sampleProductId) AS sampleProductId
      FROM ${summaryRows} GROUP BY hsn, gstRateBasisPoints, unit
    ) ORDER BY hsn NULLS LAST, gstRateBasisPoints, unit`.execute(executor);
  return rows;
}

/** Quantities in different units cannot be added, so they are listed: "1.5 kg + 3 pcs". */
function getQuantityCells(totals: Group<HsnTotal>, language: Language): ReportCells {
  const [{ quantityMilli, unit }] = totals;
  if (totals.length === 1) return { quantityMilli, unit: getUnitLabel(unit, language, quantityMilli) };
  const quantityTexts = totals.map((total) => formatQuantityWithUnit(total.quantityMilli, total.unit, language));
  return { quantityMilli: quantityTexts.join(' + ') };
}

export const hsnSource: ReportSource = {
  loadOverview: taxCollectedSource.loadOverview,

  async loadPage(executor, { range, language }) {
    const getKey = (total: HsnTotal) => `${total.hsn}/${total.gstRateBasisPoints}`;
    const totals = await listHsnTotals(executor, selectSummaryRows(SALES_BY_HSN, range));
    const items = groupItems(totals, getKey).map((group): ReportRow => {
      const [{ hsn, gstRateBasisPoints, sampleItemName }] = group;
      const amounts = addTaxTotal(sumTaxAmounts(group));
      return {
        key: getKey(group[0]),
        cells: { hsn, gstRateBasisPoints, sampleItemName, ...getQuantityCells(group, language), ...amounts },
        link: { type: 'lines', filter: { hsn: hsn ?? '', gstRateBasisPoints } },
      };
    });
    return { items, nextCursor: null };
  },
};
