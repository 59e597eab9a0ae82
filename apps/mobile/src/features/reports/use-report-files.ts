import { loadReportOverview, readReportBatches } from '@pos/database';
import { getExportPath, getReportDefinition, type FileExtension, type FilePath, type ReportRequest } from '@pos/domain';
import { createReportPage, formatReportPeriod, REPORT_LABELS, writeReportCsv } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { useAction, useDeviceContext, useShop } from '../../data';
import { useSnackbar } from '../../ui';
import { useFormatExpenseCategory } from '../expenses';
import { loadLetterhead } from '../sharing';

/** A file that is made only when it is shared. */
export interface ExportFile {
  title: string;
  extension: FileExtension;
  writeFile: (path: FilePath) => Promise<void>;
}

/** Returns a function that describes the CSV and PDF files of a report. */
export function useReportFiles(): (request: ReportRequest) => Record<'csv' | 'pdf', ExportFile> {
  const { database, fileStore, pdfRenderer } = useDeviceContext();
  const shop = useShop();
  const formatCategory = useFormatExpenseCategory();

  return (request) => {
    const { name, language } = request;
    const title = `${REPORT_LABELS[language].titles[name]} ${formatReportPeriod(request)}`;
    const definition = getReportDefinition(name, shop.registration);
    const readContent = () => ({ definition, language, formatCategory, batches: readReportBatches(database, request) });

    async function writePdf(path: FilePath) {
      const letterhead = await loadLetterhead(fileStore, shop, language);
      const { totals } = await loadReportOverview(database, request);
      await pdfRenderer.savePdf(await createReportPage(letterhead, request, { ...readContent(), totals }), path);
    }

    return {
      csv: { title, extension: 'csv', writeFile: (path) => writeReportCsv(fileStore, path, readContent()) },
      pdf: { title, extension: 'pdf', writeFile: writePdf },
    };
  };
}

/** `run(file)` makes the file and opens the share sheet. */
export function useShareFile() {
  const { t } = useTranslation('reports');
  const { fileExchange } = useDeviceContext();
  const { showFailure } = useSnackbar();
  async function shareFile({ title, extension, writeFile }: ExportFile) {
    const path = getExportPath(title, extension);
    await writeFile(path);
    await fileExchange.shareFile(path, extension);
  }
  return useAction(shareFile, { isErrorInline: true, onError: () => showFailure(t('exportFailed')) });
}
