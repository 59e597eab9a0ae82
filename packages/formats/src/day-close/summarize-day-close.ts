import {
  DAY_CLOSE_CATEGORIES,
  formatDate,
  formatRupees,
  formatTime,
  getBusinessDate,
  PAYMENT_MODES,
  sumBy,
  sumCashFlow,
  type DayClose,
  type DayCloseTotal,
  type Language,
  type Staff,
} from '@pos/domain';
import { DOCUMENT_LABELS } from '../labels/index.ts';
import { DAY_CLOSE_LABELS } from './labels.ts';

interface AmountRow {
  label: string;
  amountPaise: number;
}

/** A sum with its split by payment mode. */
export interface DayCloseGroup extends AmountRow {
  modeRows: AmountRow[];
}

/** Groups `totals` for the screen and the receipt. A group without entries is left out. */
export function groupDayCloseTotals(
  totals: DayCloseTotal[],
  staffList: Pick<Staff, 'id' | 'name'>[],
  language: Language,
) {
  const labels = DAY_CLOSE_LABELS[language];
  const sumAmounts = (rows: { amountPaise: number }[]) => sumBy(rows, (row) => row.amountPaise);

  function createGroups(label: string, isIncluded: (total: DayCloseTotal) => boolean): DayCloseGroup[] {
    const modeRows = PAYMENT_MODES.flatMap((mode) => {
      const modeTotals = totals.filter((total) => total.mode === mode && isIncluded(total));
      return modeTotals.length > 0
        ? { label: DOCUMENT_LABELS[language].paymentModes[mode], amountPaise: sumAmounts(modeTotals) }
        : [];
    });
    return modeRows.length > 0 ? [{ label, amountPaise: sumAmounts(modeRows), modeRows }] : [];
  }

  const categoryGroups = DAY_CLOSE_CATEGORIES.flatMap((category) =>
    createGroups(labels.categories[category], (total) => total.category === category),
  );
  if (categoryGroups.length > 1) categoryGroups.push(...createGroups(labels.netTotal, () => true));
  return {
    categoryGroups,
    staffGroups: staffList.flatMap(({ id, name }) => createGroups(name, (total) => total.staffId === id)),
  };
}

/** Returns the rows that add up to the expected cash. */
export function getDayCloseCashRows(
  { openingCashPaise, totals }: Pick<DayClose, 'openingCashPaise' | 'totals'>,
  language: Language,
): AmountRow[] {
  const labels = DAY_CLOSE_LABELS[language];
  return [
    { label: labels.openingCash, amountPaise: openingCashPaise },
    { label: labels.cashIn, amountPaise: sumCashFlow(totals.filter((total) => total.amountPaise > 0)) },
    { label: labels.cashOut, amountPaise: sumCashFlow(totals.filter((total) => total.amountPaise < 0)) },
  ];
}

/** `text` is "Cash matches", "Short by ₹20" or "Over by ₹20". */
export function describeCashCount(cash: Pick<DayClose, 'expectedCashPaise' | 'countedCashPaise'>, language: Language) {
  const { results } = DAY_CLOSE_LABELS[language];
  const differencePaise = cash.countedCashPaise - cash.expectedCashPaise;
  if (differencePaise === 0) return { result: 'matched', text: results.matched } as const;
  const result = differencePaise < 0 ? 'short' : 'over';
  return { result, text: `${results[result]} ${formatRupees(Math.abs(differencePaise))}` } as const;
}

/** "9 Jan 2027, 6:42 pm" */
export function formatDateAndTime(timestamp: number, language: Language): string {
  return `${formatDate(getBusinessDate(timestamp), language)}, ${formatTime(timestamp)}`;
}
