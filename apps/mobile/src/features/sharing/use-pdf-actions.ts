import type { FilePath } from '@pos/domain';
import type { HtmlPage } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data';
import { useServices } from '../../services';
import { useSnackbar } from '../../ui';
import { savePdfFile } from './pdf-files';

export type PageFactory = () => HtmlPage | Promise<HtmlPage>;

function usePdfAction(openFile: (path: FilePath) => Promise<void>) {
  const { t } = useTranslation('sharing');
  const { pdfRenderer } = useServices();
  const { showFailure } = useSnackbar();
  return useAction(async (createPage: PageFactory) => openFile(await savePdfFile(pdfRenderer, await createPage())), {
    isErrorInline: true,
    onError: () => showFailure(t('pdfFailed')),
  });
}

/** `run(createPage)` makes a PDF and opens the share sheet. */
export function useSharePdf() {
  const { fileExchange } = useServices();
  return usePdfAction((path) => fileExchange.shareFile(path, 'pdf'));
}

/** `run(createPage)` makes a PDF and opens the system's print dialog. */
export function usePrintPdf() {
  const { pdfRenderer } = useServices();
  return usePdfAction((path) => pdfRenderer.printPdf(path));
}
