import type { PrintableDocument } from '@pos/database';
import {
  getExportPath,
  getImagePath,
  type FilePath,
  type FileStore,
  type Language,
  type ShopProfile,
} from '@pos/domain';
import { createDocumentPage, encodeBase64, type HtmlPage, type Letterhead } from '@pos/formats';
import type { PdfRenderer } from '../../services';

export async function savePdfFile(pdfRenderer: PdfRenderer, page: HtmlPage): Promise<FilePath> {
  const path = getExportPath(page.title, 'pdf');
  await pdfRenderer.savePdf(page, path);
  return path;
}

/** Leaves out a logo whose file is only on another phone. */
export async function loadLetterhead(fileStore: FileStore, shop: ShopProfile, language: Language): Promise<Letterhead> {
  const logoPath = shop.logo && getImagePath(shop.logo.id);
  if (!logoPath || (await fileStore.getFileSize(logoPath)) === null) return { shop, language };
  return { shop, language, logoBase64: encodeBase64(await fileStore.readBytes(logoPath)) };
}

export async function loadDocumentPage(
  fileStore: FileStore,
  printable: PrintableDocument,
  language: Language,
): Promise<HtmlPage> {
  return createDocumentPage(printable, await loadLetterhead(fileStore, printable.document.shop, language));
}
