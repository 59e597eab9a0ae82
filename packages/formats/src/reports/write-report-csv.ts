import { REPORT_COLUMN_KINDS, type FilePath, type FileStore, type ReportDefinition, type ReportRow } from '@pos/domain';
import { CSV_BYTE_ORDER_MARK, formatCsvRows } from '../spreadsheet/index.ts';
import { getColumnTitle, getSpreadsheetCell, type ReportLocale } from './format-cells.ts';

export interface ReportContent extends ReportLocale {
  definition: ReportDefinition;
  batches: AsyncIterable<ReportRow[]>;
}

/** Holds one batch in memory at a time. The file has no total row, so that its columns can be summed and filtered. */
export async function writeReportCsv(
  fileStore: Pick<FileStore, 'writeText' | 'appendText'>,
  path: FilePath,
  { definition: { columns }, batches, ...locale }: ReportContent,
): Promise<void> {
  const titles = columns.map((column) => {
    const title = getColumnTitle(column, locale.language);
    return REPORT_COLUMN_KINDS[column] === 'percent' ? `${title} %` : title;
  });
  await fileStore.writeText(path, CSV_BYTE_ORDER_MARK + formatCsvRows([titles]));
  for await (const rows of batches) {
    const cellRows = rows.map(({ cells }) => columns.map((column) => getSpreadsheetCell(cells, column, locale)));
    await fileStore.appendText(path, formatCsvRows(cellRows));
  }
}
