import type { FilePath } from '@pos/domain';
import type { HtmlPage } from '@pos/formats';

export interface PdfRenderer {
  savePdf(page: HtmlPage, path: FilePath): Promise<void>;
  /** Opens the system's print dialog, which does not report whether anything was printed. */
  printPdf(path: FilePath): Promise<void>;
}
