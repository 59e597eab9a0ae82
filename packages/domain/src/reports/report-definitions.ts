import type { Permission } from '../access/index.ts';
import type { GstRegistration } from '../gst/index.ts';
import { AGE_COLUMNS, type ReportColumn } from './report-columns.ts';

/** A column of the phone's table. `detail` stands below `main` in smaller type. */
export type ScreenColumn = readonly [main: ReportColumn, detail?: ReportColumn];

/** Drives the screen, the CSV file and the PDF of one report. */
export interface ReportDefinition {
  columns: readonly ReportColumn[];
  /** The part of `columns` that fits on a phone. */
  screenColumns: readonly ScreenColumn[];
  /** The total that leads the screen. */
  headline: ReportColumn;
  /** Further totals, each shown unless it is zero. */
  figures: readonly ReportColumn[];
  /** Needed in addition to `viewReports`. */
  permission?: Permission;
}

const TAX_SPLIT = ['cgstPaise', 'sgstPaise', 'igstPaise'] as const;
const TAX_COLUMNS: readonly ReportColumn[] = ['taxablePaise', ...TAX_SPLIT, 'taxPaise'];
const PROFIT_COLUMNS = ['revenuePaise', 'uncostedPaise', 'costPaise', 'profitPaise', 'marginBasisPoints'] as const;

const DUES: ReportDefinition = {
  columns: ['partyName', 'phone', ...AGE_COLUMNS, 'overduePaise', 'outstandingPaise'],
  screenColumns: [['partyName', 'phone'], ['overduePaise'], ['outstandingPaise']],
  headline: 'outstandingPaise',
  figures: [],
};

const DEFINITIONS = {
  sales: {
    columns: [
      'period',
      'billCount',
      'invoicedPaise',
      'returnedPaise',
      'taxablePaise',
      'taxPaise',
      'roundOffPaise',
      'netSalesPaise',
    ],
    screenColumns: [['period'], ['billCount'], ['netSalesPaise']],
    headline: 'netSalesPaise',
    figures: ['returnedPaise', 'taxablePaise', 'taxPaise', 'roundOffPaise'],
  },
  salesByBill: {
    columns: [
      'date',
      'number',
      'documentType',
      'partyName',
      'gstin',
      'taxablePaise',
      ...TAX_SPLIT,
      'roundOffPaise',
      'totalPaise',
    ],
    screenColumns: [['number', 'date'], ['partyName'], ['totalPaise']],
    headline: 'totalPaise',
    figures: ['taxablePaise', ...TAX_SPLIT, 'roundOffPaise'],
  },
  bestSellers: {
    columns: ['itemName', 'quantityMilli', 'unit', 'netSalesPaise'],
    screenColumns: [['itemName'], ['quantityMilli', 'unit'], ['netSalesPaise']],
    headline: 'netSalesPaise',
    figures: [],
  },
  profit: {
    columns: ['period', ...PROFIT_COLUMNS, 'expensePaise', 'netProfitPaise'],
    screenColumns: [['period'], ['revenuePaise'], ['profitPaise', 'marginBasisPoints']],
    headline: 'profitPaise',
    figures: ['costPaise', 'expensePaise', 'netProfitPaise'],
    permission: 'viewCosts',
  },
  profitByProduct: {
    columns: ['itemName', 'quantityMilli', 'unit', ...PROFIT_COLUMNS],
    screenColumns: [['itemName'], ['revenuePaise'], ['profitPaise', 'marginBasisPoints']],
    headline: 'profitPaise',
    figures: ['costPaise', 'marginBasisPoints'],
    permission: 'viewCosts',
  },
  hsn: {
    columns: ['hsn', 'sampleItemName', 'gstRateBasisPoints', 'quantityMilli', 'unit', ...TAX_COLUMNS, 'totalPaise'],
    screenColumns: [
      ['hsn', 'sampleItemName'],
      ['gstRateBasisPoints'],
      ['quantityMilli', 'unit'],
      ['taxablePaise'],
      ['taxPaise'],
    ],
    headline: 'taxPaise',
    figures: [],
  },
  taxCollected: {
    columns: ['gstRateBasisPoints', ...TAX_COLUMNS, 'totalPaise'],
    screenColumns: [['gstRateBasisPoints'], ['taxablePaise'], ['taxPaise']],
    headline: 'taxPaise',
    figures: TAX_SPLIT,
  },
  purchaseTax: {
    columns: [
      'date',
      'number',
      'partyName',
      'gstin',
      'supplierBillNumber',
      'supplierBillDate',
      ...TAX_COLUMNS,
      'totalPaise',
    ],
    screenColumns: [['partyName', 'gstin'], ['supplierBillNumber', 'date'], ['taxPaise']],
    headline: 'taxPaise',
    figures: ['taxablePaise', ...TAX_SPLIT],
    permission: 'viewCosts',
  },
  expenses: {
    columns: ['category', 'entryCount', 'taxPaise', 'totalPaise'],
    screenColumns: [['category'], ['entryCount'], ['totalPaise']],
    headline: 'totalPaise',
    figures: ['taxPaise'],
  },
  expenseEntries: {
    columns: ['date', 'category', 'note', 'paymentMode', 'taxPaise', 'totalPaise'],
    screenColumns: [['category', 'note'], ['date', 'paymentMode'], ['totalPaise']],
    headline: 'totalPaise',
    figures: ['taxPaise'],
  },
  receivables: DUES,
  payables: { ...DUES, permission: 'viewCosts' },
  stock: {
    columns: [
      'itemName',
      'unit',
      'openingMilli',
      'inMilli',
      'outMilli',
      'closingMilli',
      'unitCostPaise',
      'stockValuePaise',
    ],
    screenColumns: [
      ['itemName', 'stockValuePaise'],
      ['openingMilli'],
      ['inMilli'],
      ['outMilli'],
      ['closingMilli', 'unit'],
    ],
    headline: 'stockValuePaise',
    figures: [],
    permission: 'viewCosts',
  },
} satisfies Record<string, ReportDefinition>;

export type ReportName = keyof typeof DEFINITIONS;
export const REPORT_NAMES = Object.keys(DEFINITIONS) as ReportName[];

/** Only a regular shop charges GST, so only it has the reports of GST on sales. */
export function isReportApplicable(name: ReportName, registration: GstRegistration): boolean {
  return registration === 'regular' || (name !== 'hsn' && name !== 'taxCollected');
}

export function isDuesReport(name: ReportName): boolean {
  return name === 'receivables' || name === 'payables';
}

/** The sales of a shop that charges no GST have no tax columns. */
export function getReportDefinition(name: ReportName, registration: GstRegistration): ReportDefinition {
  const definition: ReportDefinition = DEFINITIONS[name];
  if (registration === 'regular' || (name !== 'sales' && name !== 'salesByBill')) return definition;
  const omitTax = (columns: readonly ReportColumn[]) => columns.filter((column) => !TAX_COLUMNS.includes(column));
  return { ...definition, columns: omitTax(definition.columns), figures: omitTax(definition.figures) };
}
