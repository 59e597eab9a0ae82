import {
  calculateGstr3b,
  formatPeriod,
  formatState,
  getTaxPaise,
  GSTR1_SECTIONS,
  listSectionSupplies,
  sumTaxAmounts,
  type GstReturnData,
  type Language,
  type ReportTotals,
  type TaxAmounts,
} from '@pos/domain';
import { createTablePage, type HtmlPage, type Letterhead } from '../html/index.ts';
import { createReportColumn } from '../reports/create-report-page.ts';
import { formatCell, REPORT_LABELS } from '../reports/index.ts';
import { GST_RETURN_LABELS } from './labels.ts';

export const GST_FORMS = ['GSTR-1', 'GSTR-3B'] as const;
export type GstForm = (typeof GST_FORMS)[number];

export interface GstSummaryRow {
  label: string;
  totals: ReportTotals;
}

const AMOUNT_COLUMNS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise', 'taxPaise'] as const;

function createRow(label: string, amounts: Omit<TaxAmounts, 'taxablePaise'>): GstSummaryRow {
  return { label, totals: { ...amounts, taxPaise: getTaxPaise(amounts) } };
}

function listGstr1Rows({ supplies }: GstReturnData, language: Language): GstSummaryRow[] {
  const rows = GSTR1_SECTIONS.flatMap((section) => {
    const sectionSupplies = listSectionSupplies(supplies, section);
    if (sectionSupplies.length === 0) return [];
    return createRow(GST_RETURN_LABELS[language].sections[section], sumTaxAmounts(sectionSupplies));
  });
  return [...rows, createRow(REPORT_LABELS[language].total, sumTaxAmounts(supplies))];
}

function listGstr3bRows(data: GstReturnData, language: Language): GstSummaryRow[] {
  const labels = GST_RETURN_LABELS[language];
  const gstr3b = calculateGstr3b(data);
  // Table 4 has no taxable value.
  const { taxablePaise, ...inputTax } = gstr3b.inputCredit;
  return [
    createRow(labels.taxed, gstr3b.taxed),
    createRow(labels.nilRatedAndExempt, gstr3b.nilRatedAndExempt),
    createRow(labels.nonGst, gstr3b.nonGst),
    ...gstr3b.unregisteredByState.map(({ stateCode, ...amounts }) =>
      createRow(`${labels.unregisteredInState}: ${formatState(stateCode, language)}`, amounts),
    ),
    createRow(labels.inputCredit, inputTax),
  ];
}

/** Returns the rows that the screen and the PDF show for `form`. */
export function listGstSummaryRows(form: GstForm, data: GstReturnData, language: Language): GstSummaryRow[] {
  return form === 'GSTR-1' ? listGstr1Rows(data, language) : listGstr3bRows(data, language);
}

export function createGstSummaryPage(letterhead: Letterhead, data: GstReturnData): HtmlPage {
  const { language } = letterhead;
  const labels = GST_RETURN_LABELS[language];
  return createTablePage(letterhead, {
    heading: labels.summaryTitle,
    reference: formatPeriod(data.range, language),
    tables: GST_FORMS.map((form) => ({
      title: form,
      columns: [
        { title: labels.details, kind: 'text' },
        ...AMOUNT_COLUMNS.map((column) => createReportColumn(column, language)),
      ],
      rows: listGstSummaryRows(form, data, language).map(({ label, totals }) => [
        label,
        ...AMOUNT_COLUMNS.map((column) => formatCell(totals, column, { language })),
      ]),
    })),
  });
}
