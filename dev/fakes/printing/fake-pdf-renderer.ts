import type { FilePath, FileStore } from '@pos/domain';
import type { HtmlPage } from '@pos/formats';

/** Writes the page's HTML body in place of a PDF, and records the bodies that are printed. */
export function createFakePdfRenderer(fileStore: FileStore) {
  const printedBodies: string[] = [];
  return {
    printedBodies,
    savePdf: (page: HtmlPage, path: FilePath) => fileStore.writeText(path, page.body.html),
    async printPdf(path: FilePath) {
      printedBodies.push(new TextDecoder().decode(await fileStore.readBytes(path)));
    },
  };
}
