import { formatAmount, type DayCloseEvent, type Language, type Staff } from '@pos/domain';
import { ReceiptBuilder, type PaperWidth, type Receipt } from '../receipt/index.ts';
import { DAY_CLOSE_LABELS } from './labels.ts';
import {
  describeCashCount,
  formatDateAndTime,
  getDayCloseCashRows,
  groupDayCloseTotals,
  type DayCloseGroup,
} from './summarize-day-close.ts';

interface DayCloseReceiptOptions {
  shopName: string;
  staffList: Pick<Staff, 'id' | 'name'>[];
  paperWidth: PaperWidth;
  language: Language;
}

function addGroups(builder: ReceiptBuilder, groups: DayCloseGroup[]): void {
  for (const { label, amountPaise, modeRows } of groups) {
    builder.addValue(label, formatAmount(amountPaise), { emphasis: 'bold' });
    for (const row of modeRows) builder.addValue(row.label, formatAmount(row.amountPaise), { isIndented: true });
  }
  builder.addRule();
}

export function createDayCloseReceipt(
  { details, createdAt, staffId }: DayCloseEvent,
  { shopName, staffList, paperWidth, language }: DayCloseReceiptOptions,
): Receipt {
  const labels = DAY_CLOSE_LABELS[language];
  const builder = new ReceiptBuilder(paperWidth);
  builder.addCenteredText(shopName, 'large');
  builder.addCenteredText(`${labels.title} ${details.closeNumber}`, 'bold');
  builder.addValue(labels.from, formatDateAndTime(details.startedAt, language));
  builder.addValue(labels.to, formatDateAndTime(createdAt, language));
  builder.addValue(labels.closedBy, staffList.find(({ id }) => id === staffId)?.name ?? '');
  builder.addRule();

  if (details.totals.length > 0) {
    const { categoryGroups, staffGroups } = groupDayCloseTotals(details.totals, staffList, language);
    addGroups(builder, categoryGroups);
    builder.addCenteredText(labels.byStaff);
    addGroups(builder, staffGroups);
  }

  const { expectedCashPaise, countedCashPaise } = details;
  for (const row of getDayCloseCashRows(details, language)) builder.addValue(row.label, formatAmount(row.amountPaise));
  builder.addValue(labels.expectedCash, formatAmount(expectedCashPaise), { emphasis: 'bold' });
  builder.addValue(labels.countedCash, formatAmount(countedCashPaise), { emphasis: 'bold' });
  const { result } = describeCashCount(details, language);
  const differenceText = result === 'matched' ? '' : formatAmount(Math.abs(countedCashPaise - expectedCashPaise));
  builder.addValue(labels.results[result], differenceText, { emphasis: 'large' });
  builder.addText(details.note);
  return builder.receipt;
}
