import type { FileStore } from '@pos/domain';
import { encodeBase64, renderHtmlPage, type PageFontName } from '@pos/formats';
import type { PdfRenderer } from '@pos/mobile/src/services';
import { FONT_ASSETS } from '@pos/mobile/src/ui/theme/fonts';
import { Asset } from 'expo-asset';
import { createBrowserFileExchange } from '../browser-files';
import { createImagePdf } from './create-image-pdf';
import { drawHtmlPages } from './draw-html-pages';

async function readFont(name: PageFontName): Promise<string> {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri);
  return encodeBase64(await response.bytes());
}

/** Its PDFs are pictures, without the repeated table headers and page numbers of a phone's. Printing downloads. */
export function createBrowserPdfRenderer(fileStore: FileStore): PdfRenderer {
  return {
    async savePdf(page, path) {
      const images = await drawHtmlPages(await renderHtmlPage(page, readFont), page.size);
      await fileStore.writeText(path, createImagePdf(images, page.size));
    },
    printPdf: (path) => createBrowserFileExchange(fileStore).shareFile(path, 'pdf'),
  };
}
