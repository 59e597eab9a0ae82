import { formatDocumentNumber, getFinancialYear, type BusinessDate, type DocumentType, type Shop } from '@pos/domain';
import { z } from 'zod';
import { defineSetting, parseSetting } from '../settings/index.ts';
import type { Executor } from '../sql/index.ts';

/** The lowest sequence number that this phone may issue, by `getSeriesKey`. */
export const MIN_SEQUENCE_NUMBERS_SETTING = defineSetting(
  'minSequenceNumbers',
  z.record(z.string(), z.int().positive()),
  {},
);

export interface NumberSeries {
  type: DocumentType;
  seriesLetter: string;
  /** Selects the financial year. */
  date: BusinessDate;
}

export function getSeriesKey({ type, seriesLetter, date }: NumberSeries): string {
  return `${type}/${seriesLetter}/${getFinancialYear(date)}`;
}

/** The number follows from the saved documents, so reading it consumes nothing and a failed save leaves no gap. */
export async function getNextDocumentNumber(executor: Executor, shop: Shop, series: NumberSeries) {
  const { type, seriesLetter, date } = series;
  const [row] = await executor.executeSql<{ lastSequenceNumber: number | null; minimums: string | null }>(
    `SELECT
      (SELECT max(sequenceNumber) FROM documents
        WHERE type = +? AND seriesLetter = +? AND financialYear = +?) AS lastSequenceNumber,
      (SELECT value FROM settings WHERE key = ?) AS minimums`,
    [type, seriesLetter, getFinancialYear(date), MIN_SEQUENCE_NUMBERS_SETTING.key],
  );
  const minimum = parseSetting(MIN_SEQUENCE_NUMBERS_SETTING, row?.minimums)[getSeriesKey(series)] ?? 1;
  const sequenceNumber = Math.max(minimum, (row?.lastSequenceNumber ?? 0) + 1);
  return {
    seriesLetter,
    sequenceNumber,
    number: formatDocumentNumber(shop.numberPrefixes[type], seriesLetter, sequenceNumber),
  };
}
