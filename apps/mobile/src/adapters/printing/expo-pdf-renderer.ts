import { renderHtmlPage } from '@pos/formats';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PdfRenderer } from '../../services';
import { getFile, prepareFile } from '../files/native-file-store';
import { readFont } from './read-font';

const convertToPoints = (millimetres: number) => Math.round((millimetres * 72) / 25.4);

export const expoPdfRenderer: PdfRenderer = {
  async savePdf(page, path) {
    const margin = convertToPoints(page.size.margin);
    const { uri } = await printToFileAsync({
      html: await renderHtmlPage(page, readFont),
      width: convertToPoints(page.size.width),
      height: convertToPoints(page.size.height),
      // iOS reads these margins, and Android those of the page's CSS.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise apply the phone's font size.
      textZoom: 100,
    });
    await new File(uri).move(prepareFile(path), { overwrite: true });
  },
  printPdf: (path) =>
    printAsync({ uri: getFile(path).uri }).catch((error: Error & { code?: string }) => {
      // iOS rejects when the user closes the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
