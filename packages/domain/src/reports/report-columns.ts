/** An `amount` is in paise, a `quantity` in thousandths and a `percent` in basis points. A `code` never wraps. */
export type ReportColumnKind = 'text' | 'code' | 'date' | 'count' | 'amount' | 'quantity' | 'percent';

export const AGE_COLUMNS = [
  'notDuePaise',
  'overdue30Paise',
  'overdue60Paise',
  'overdue90Paise',
  'overdueLongerPaise',
  'undatedPaise',
] as const;

export const REPORT_COLUMN_KINDS = {
  period: 'text',
  date: 'date',
  documentType: 'text',
  number: 'code',
  supplierBillNumber: 'code',
  supplierBillDate: 'date',
  partyName: 'text',
  phone: 'code',
  gstin: 'code',
  itemName: 'text',
  sampleItemName: 'text',
  hsn: 'code',
  unit: 'code',
  category: 'text',
  paymentMode: 'code',
  note: 'text',
  billCount: 'count',
  entryCount: 'count',
  gstRateBasisPoints: 'percent',
  marginBasisPoints: 'percent',
  quantityMilli: 'quantity',
  openingMilli: 'quantity',
  inMilli: 'quantity',
  outMilli: 'quantity',
  closingMilli: 'quantity',
  invoicedPaise: 'amount',
  returnedPaise: 'amount',
  netSalesPaise: 'amount',
  taxablePaise: 'amount',
  cgstPaise: 'amount',
  sgstPaise: 'amount',
  igstPaise: 'amount',
  taxPaise: 'amount',
  roundOffPaise: 'amount',
  totalPaise: 'amount',
  revenuePaise: 'amount',
  uncostedPaise: 'amount',
  costPaise: 'amount',
  profitPaise: 'amount',
  expensePaise: 'amount',
  netProfitPaise: 'amount',
  unitCostPaise: 'amount',
  stockValuePaise: 'amount',
  notDuePaise: 'amount',
  overdue30Paise: 'amount',
  overdue60Paise: 'amount',
  overdue90Paise: 'amount',
  overdueLongerPaise: 'amount',
  undatedPaise: 'amount',
  overduePaise: 'amount',
  outstandingPaise: 'amount',
} satisfies Record<string, ReportColumnKind>;

export type ReportColumn = keyof typeof REPORT_COLUMN_KINDS;

/** Null means unknown or absent. Text in a numeric column is shown as it is. */
export type ReportCells = Partial<Record<ReportColumn, string | number | null>>;
export type ReportTotals = Partial<Record<ReportColumn, number | null>>;
