import {
  getCalendarNames,
  getStateName,
  listSectionSupplies,
  type BusinessDate,
  type Gstr1Section,
  type GstReturnData,
  type NumberRun,
  type Supply,
} from '@pos/domain';
import type { Sheet } from '../spreadsheet/index.ts';
import { convertToPercent, convertToRupees, createHsnEntries, createNilEntries } from './gstr1-values.ts';
import { SHEET_HEADERS, type SheetName, type SheetRow } from './sheet-headers.ts';
import { getUqcLabel } from './uqc-labels.ts';

const NIL_DESCRIPTIONS = {
  INTRB2B: 'Inter-State supplies to registered persons',
  INTRAB2B: 'Intra-State supplies to registered persons',
  INTRB2C: 'Inter-State supplies to unregistered persons',
  INTRAB2C: 'Intra-State supplies to unregistered persons',
};

/** "09-Jan-2027". Parsing `date` with luxon would cost more than the rest of its row. */
function formatSheetDate(date: BusinessDate): string {
  const [year, month, day] = date.split('-');
  return `${day}-${getCalendarNames('en').monthNames[Number(month) - 1]}-${year}`;
}

/** Returns the cells of every supply sheet. Each sheet takes those that it has a header for. */
function createSupplyRow({
  document: bill,
  placeOfSupplyStateCode,
  gstRateBasisPoints,
  taxablePaise,
}: Supply): SheetRow {
  const row = {
    'Place Of Supply': `${placeOfSupplyStateCode}-${getStateName(placeOfSupplyStateCode, 'en').replaceAll(' and ', ' & ')}`,
    Rate: convertToPercent(gstRateBasisPoints),
    'Taxable Value': convertToRupees(bill ? Math.abs(taxablePaise) : taxablePaise),
    'Cess Amount': 0,
  };
  if (bill === null) return { ...row, Type: 'OE' };
  const dateText = formatSheetDate(bill.date);
  return {
    ...row,
    'GSTIN/UIN of Recipient': bill.gstin,
    'Receiver Name': bill.partyName,
    'Reverse Charge': 'N',
    'Invoice Number': bill.number,
    'Invoice date': dateText,
    'Invoice Value': convertToRupees(bill.totalPaise),
    'Invoice Type': 'Regular B2B',
    'Note Number': bill.number,
    'Note Date': dateText,
    'Note Value': convertToRupees(bill.totalPaise),
    'Note Type': 'C',
    'Note Supply Type': 'Regular B2B',
    'UR Type': 'B2CL',
  };
}

function createNilRow(entry: ReturnType<typeof createNilEntries>[number]): SheetRow {
  return {
    Description: NIL_DESCRIPTIONS[entry.sply_ty],
    'Nil Rated Supplies': entry.nil_amt,
    'Exempted(other than nil rated/non GST supply)': entry.expt_amt,
    'Non-GST Supplies': entry.ngsup_amt,
  };
}

function createHsnRow({ entry, totalRupees }: ReturnType<typeof createHsnEntries>[number]): SheetRow {
  return {
    HSN: entry.hsn_sc,
    Description: entry.desc,
    UQC: getUqcLabel(entry.uqc),
    'Total Quantity': entry.qty,
    'Total Value': totalRupees,
    Rate: entry.rt,
    'Taxable Value': entry.txval,
    'Integrated Tax Amount': entry.iamt,
    'Central Tax Amount': entry.camt,
    'State/UT Tax Amount': entry.samt,
    'Cess Amount': entry.csamt,
  };
}

function createNumberRow(run: NumberRun): SheetRow {
  return {
    'Nature of Document': run.type === 'invoice' ? 'Invoices for outward supply' : 'Credit Note',
    'Sr. No. From': run.firstNumber,
    'Sr. No. To': run.lastNumber,
    'Total Number': run.documentCount,
    Cancelled: run.cancelledCount,
  };
}

/** The offline tool expects the headers in row 4. */
function createSheet(name: SheetName, rows: SheetRow[]): Sheet {
  const headers = [...SHEET_HEADERS[name]];
  const cellRows = rows.map((row) => headers.map((header) => row[header] ?? null));
  return { name, rows: [[`Summary for ${name}`], ['No. of rows'], [rows.length], headers, ...cellRows] };
}

/** Returns the sheets of the GST offline tool's workbook, for `createWorkbook`. */
export function createGstr1Sheets({ supplies, hsnTotals, numberRuns }: GstReturnData): Sheet[] {
  const createRows = (section: Gstr1Section) => listSectionSupplies(supplies, section).map(createSupplyRow);
  return [
    createSheet('b2b,sez,de', createRows('b2b')),
    createSheet('b2cl', createRows('b2cl')),
    createSheet('b2cs', createRows('b2cs')),
    createSheet('cdnr', createRows('cdnr')),
    createSheet('cdnur', createRows('cdnur')),
    createSheet('exemp', createNilEntries(supplies).map(createNilRow)),
    createSheet('hsn(b2b)', createHsnEntries(hsnTotals.b2b).map(createHsnRow)),
    createSheet('hsn(b2c)', createHsnEntries(hsnTotals.b2c).map(createHsnRow)),
    createSheet('docs', numberRuns.map(createNumberRow)),
  ];
}
