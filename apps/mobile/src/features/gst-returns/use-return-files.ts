import { formatPeriod, type GstReturnData } from '@pos/domain';
import { createGstr1Json, createGstr1Sheets, createGstSummaryPage, createWorkbook } from '@pos/formats';
import { useDeviceContext, useShop } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import type { ExportFile } from '../reports';
import { loadLetterhead } from '../sharing';

type ReturnFile = ExportFile & { extension: 'json' | 'xlsx' | 'pdf' };

/** Returns a function that describes the files of a return. The portal's JSON needs the shop's GSTIN. */
export function useReturnFiles(): (data: GstReturnData) => ReturnFile[] {
  const { fileStore, pdfRenderer } = useDeviceContext();
  const language = useLanguage();
  const shop = useShop();
  const { gstin } = shop;

  return (data) => {
    const periodText = formatPeriod(data.range, 'en');
    const title = `GSTR1 ${periodText}`;
    const files: ReturnFile[] = [
      {
        title,
        extension: 'xlsx',
        writeFile: async (path) => fileStore.writeBytes(path, await createWorkbook(createGstr1Sheets(data))),
      },
      {
        title: `GST summary ${periodText}`,
        extension: 'pdf',
        writeFile: async (path) =>
          pdfRenderer.savePdf(createGstSummaryPage(await loadLetterhead(fileStore, shop, language), data), path),
      },
    ];
    if (gstin === null) return files;
    return [
      { title, extension: 'json', writeFile: (path) => fileStore.writeText(path, createGstr1Json(gstin, data)) },
      ...files,
    ];
  };
}
