import { LICENSE_SETTING, loadReportOverview, readReportBatches, saveSetting } from '../../index.ts';

export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
export const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
export const BUYER_GSTIN = '23AAXFR5678M1Z5';

export const buildRequest = (name, range = JANUARY) => ({ name, range, today: '2027-01-09', language: 'en' as const });

export async function readRows({ database }, name, range = JANUARY) {
  return (await Array.fromAsync(readReportBatches(database, buildRequest(name, range)))).flat();
}

/** Returns the values of `columns` in each row of a report. */
export async function readColumns(shop, name, columns, range = JANUARY) {
  return (await readRows(shop, name, range)).map(({ cells }) => columns.map((column) => cells[column]));
}

export async function readTotals({ database }, name, range = JANUARY) {
  return (await loadReportOverview(database, buildRequest(name, range))).totals;
}

export function extendLicense({ database }) {
  return saveSetting(database, LICENSE_SETTING, { paidUntil: '2035-03-31', clockHistory: null });
}
