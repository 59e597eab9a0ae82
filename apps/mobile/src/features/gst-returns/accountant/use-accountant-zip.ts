import { loadGstReturnData } from '@pos/database';
import {
  ALL_DATES,
  formatPeriod,
  getExportPath,
  getFileName,
  getPeriod,
  isDuesReport,
  splitRange,
  type FilePath,
  type ReportName,
} from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceContext, useShop, useToday } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { useIsReportAvailable, useReportFiles, type ExportFile } from '../../reports';
import type { FilingPeriod } from '../period-picker';
import { useReturnFiles } from '../use-return-files';

const ZIP_REPORT_NAMES: ReportName[] = [
  'salesByBill',
  'hsn',
  'taxCollected',
  'purchaseTax',
  'expenseEntries',
  'profit',
  'stock',
  'receivables',
  'payables',
];

async function writeFiles(directory: FilePath, files: ExportFile[]) {
  for (const { title, extension, writeFile } of files)
    await writeFile(`${directory}/${getFileName(getExportPath(title, extension))}`);
}

/** Describes the zip of a period's reports. `fraction` is its progress while it is written. */
export function useAccountantZip({ date, unit }: FilingPeriod) {
  const { t } = useTranslation('gstReturns');
  const { database, fileStore, archiver, generateId } = useDeviceContext();
  const shop = useShop();
  const today = useToday();
  const language = useLanguage();
  const getReportFiles = useReportFiles();
  const getReturnFiles = useReturnFiles();
  const [fraction, setFraction] = useState(0);

  const range = getPeriod(date, unit);
  const reportNames = ZIP_REPORT_NAMES.filter(useIsReportAvailable());
  const hasReturns = shop.registration === 'regular';
  // No return covers a year, so a year has one for each of its months so far.
  const returnRanges = hasReturns
    ? splitRange(range, unit === 'year' ? 'month' : unit).filter(({ startDate }) => startDate <= today)
    : [];

  async function writeZip(directory: FilePath, zipPath: FilePath) {
    const fileLoaders = [
      ...reportNames.map((name) => async () => [
        getReportFiles({ name, range: isDuesReport(name) ? ALL_DATES : range, today, language }).csv,
      ]),
      ...returnRanges.map((returnRange) => async () => getReturnFiles(await loadGstReturnData(database, returnRange))),
    ];
    for (const [index, loadFiles] of fileLoaders.entries()) {
      setFraction(index / fileLoaders.length);
      await writeFiles(directory, await loadFiles());
    }
    await archiver.createZip(directory, zipPath);
  }

  const file: ExportFile = {
    title: t('accountant.zipTitle', { periodText: formatPeriod(range, language), shopName: shop.name }),
    extension: 'zip',
    writeFile(zipPath) {
      const directory: FilePath = `cache/accountant/${generateId()}`;
      return writeZip(directory, zipPath).finally(() => fileStore.deletePath(directory));
    },
  };
  return { file, reportNames, hasReturns, fraction };
}
