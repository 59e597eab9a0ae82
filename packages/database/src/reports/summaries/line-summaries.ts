import type { LineSummary } from './line-summary.ts';

export const TAX_AMOUNT_COLUMNS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'totalPaise'] as const;
export const SALES_LINE_CONDITION = "line.documentType IN ('invoice', 'return', 'creditNote')";

/** Makes the SQL expression `value` negative on a return or credit note. */
export function applySalesSign(value: string): string {
  return `iif(line.documentType = 'invoice', 1, -1) * ${value}`;
}

const TAX_SUMS = Object.fromEntries(TAX_AMOUNT_COLUMNS.map((column) => [column, applySalesSign(`line.${column}`)]));

/** `uncostedPaise` is the taxable value of the lines whose cost is unknown. */
const COST_SUMS = {
  costPaise: applySalesSign('coalesce(line.costPaise, 0)'),
  uncostedPaise: applySalesSign('iif(line.costPaise IS NULL, line.taxablePaise, 0)'),
};

export const SALES_BY_RATE: LineSummary = {
  name: 'salesByRate',
  periodUnits: ['day'],
  condition: SALES_LINE_CONDITION,
  keys: { gstRateBasisPoints: 'line.gstRateBasisPoints' },
  sums: { ...TAX_SUMS, ...COST_SUMS },
};

/** A line in a bulk unit does not name its stock unit, and a price adjustment, whose quantity is 0, may not. */
const LACKS_STOCK_UNIT =
  '(line.productId IS NOT NULL AND (line.quantityMilli = 0 OR line.quantityMilli != line.stockQuantityMilli))';

export const SALES_BY_HSN: LineSummary = {
  name: 'salesByHsn',
  periodUnits: ['day', 'month', 'year'],
  condition: SALES_LINE_CONDITION,
  keys: {
    savedHsn: "coalesce(line.hsn, '')",
    // A line without an HSN or a stock unit takes its product's, so it stays apart until it is read.
    lookupProductId: `iif(line.hsn IS NULL OR ${LACKS_STOCK_UNIT}, coalesce(line.productId, ''), '')`,
    gstRateBasisPoints: 'line.gstRateBasisPoints',
    savedUnit: `iif(${LACKS_STOCK_UNIT}, '', line.unit)`,
  },
  sums: { ...TAX_SUMS, quantityMilli: applySalesSign('line.stockQuantityMilli') },
  samples: { sampleProductId: 'line.productId' },
};

export const SALES_BY_PRODUCT: LineSummary = {
  name: 'salesByProduct',
  periodUnits: ['month', 'year'],
  condition: SALES_LINE_CONDITION,
  keys: { productId: "coalesce(line.productId, '')" },
  sums: {
    quantityMilli: applySalesSign('line.stockQuantityMilli'),
    taxablePaise: applySalesSign('line.taxablePaise'),
    totalPaise: applySalesSign('line.totalPaise'),
    ...COST_SUMS,
    unstockedLineCount: 'line.stockDeltaMilli = 0',
  },
};

export const STOCK_BY_PRODUCT: LineSummary = {
  name: 'stockByProduct',
  periodUnits: ['month', 'year'],
  condition: 'line.stockDeltaMilli != 0',
  keys: { productId: 'line.productId' },
  sums: { inMilli: 'max(0, line.stockDeltaMilli)', outMilli: 'max(0, -line.stockDeltaMilli)' },
};

export const LINE_SUMMARIES = [SALES_BY_RATE, SALES_BY_HSN, SALES_BY_PRODUCT, STOCK_BY_PRODUCT];
