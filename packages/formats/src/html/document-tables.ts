import {
  calculateLineNetPaise,
  formatAmount,
  formatPackSize,
  formatPercent,
  formatPercentShare,
  formatQuantity,
  getStateTaxName,
  getTaxPaise,
  getUnitLabel,
  isLineTaxInclusive,
  summarizeTaxByRate,
  type BusinessDocument,
  type DocumentLine,
  type Language,
  type TaxAmounts,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { markup, type Markup } from './markup.ts';
import { createRupeeColumn, renderTable, type TableCell, type TableColumn } from './table.ts';

const EMPTY_CELL = '–';
const MAX_SPACIOUS_LINE_COUNT = 6;

interface ItemColumn extends TableColumn {
  isHidden?: boolean;
  getCell: (line: DocumentLine, lineIndex: number) => TableCell;
}

/** Shows a percentage only when it explains the whole discount, which includes the line's share of a bill discount. */
function formatLineDiscount(line: DocumentLine): string {
  const netPaise = isLineTaxInclusive(line) ? line.totalPaise : line.taxablePaise;
  if (netPaise >= line.grossPaise) return EMPTY_CELL;
  const isPercentOnly = calculateLineNetPaise({ ...line, discountPaise: 0 }) === netPaise;
  return isPercentOnly ? formatPercent(line.discountBasisPoints) : formatAmount(line.grossPaise - netPaise);
}

export function renderItemTable({ lines, totals, returnReason }: BusinessDocument, language: Language): Markup {
  const labels = DOCUMENT_LABELS[language];
  const isUntaxed = getTaxPaise(totals) === 0;
  const isPriceAdjustment = returnReason === 'priceAdjustment';
  const renderName = ({ name, packSize }: DocumentLine) =>
    markup`<b>${name}</b> <span class="muted">${packSize && formatPackSize(packSize, language)}</span>`;
  const formatLineQuantity = ({ quantityMilli, unit }: DocumentLine) =>
    `${formatQuantity(quantityMilli)} ${getUnitLabel(unit, language, quantityMilli)}`;

  const allColumns: ItemColumn[] = [
    { title: '#', kind: 'code', getCell: (_, lineIndex) => String(lineIndex + 1) },
    { title: labels.item, kind: 'text', getCell: renderName },
    {
      title: 'HSN',
      kind: 'code',
      isHidden: lines.every((line) => !line.hsn),
      getCell: (line) => line.hsn ?? EMPTY_CELL,
    },
    { title: labels.quantity, kind: 'number', isHidden: isPriceAdjustment, getCell: formatLineQuantity },
    {
      ...createRupeeColumn(labels.rate),
      isHidden: isPriceAdjustment,
      getCell: (line) => formatAmount(line.unitPricePaise),
    },
    { title: labels.shortDiscount, kind: 'number', isHidden: totals.discountPaise === 0, getCell: formatLineDiscount },
    { ...createRupeeColumn(labels.taxable), isHidden: isUntaxed, getCell: (line) => formatAmount(line.taxablePaise) },
    { title: 'GST', kind: 'number', isHidden: isUntaxed, getCell: (line) => formatPercent(line.gstRateBasisPoints) },
    { ...createRupeeColumn(labels.tax), isHidden: isUntaxed, getCell: (line) => formatAmount(getTaxPaise(line)) },
    { ...createRupeeColumn(labels.amount), isBold: true, getCell: (line) => formatAmount(line.totalPaise) },
  ];
  const columns = allColumns.filter((column) => !column.isHidden);
  return renderTable({
    columns,
    rows: lines.map((line, lineIndex) => columns.map((column) => column.getCell(line, lineIndex))),
    isDense: lines.length > MAX_SPACIOUS_LINE_COUNT,
  });
}

export function renderTaxTable({ lines, totals, isIntraState, shop }: BusinessDocument, language: Language): Markup {
  const labels = DOCUMENT_LABELS[language];
  const taxes: { name: string; field: keyof TaxAmounts }[] = isIntraState
    ? [
        { name: labels.totals.cgst, field: 'cgstPaise' },
        { name: labels.totals[getStateTaxName(shop.stateCode)], field: 'sgstPaise' },
      ]
    : [{ name: labels.totals.igst, field: 'igstPaise' }];
  // Half of 0.25% has three decimals.
  const createRow = (heading: string, rateShare: string, amounts: TaxAmounts) => [
    heading,
    formatAmount(amounts.taxablePaise),
    ...taxes.flatMap(({ field }) => [rateShare, formatAmount(amounts[field])]),
    formatAmount(getTaxPaise(amounts)),
  ];

  return renderTable({
    columns: [
      { title: `GST ${labels.taxRate}`, kind: 'text' },
      createRupeeColumn(labels.taxable),
      ...taxes.flatMap<TableColumn>(({ name }) => [
        { title: `${name} ${labels.taxRate}`, kind: 'number' },
        createRupeeColumn(name),
      ]),
      createRupeeColumn(labels.totalTax),
    ],
    rows: summarizeTaxByRate(lines).map((row) =>
      createRow(formatPercent(row.gstRateBasisPoints), formatPercentShare(row.gstRateBasisPoints, taxes.length), row),
    ),
    totalRow: createRow(labels.totals.total, '', totals),
    isDense: true,
  });
}
