import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../lib/use-disclosure';
import { useSharePdf, type PageFactory } from '../../sharing';
import { usePrintQueue } from '../queue/print-queue-provider';
import { usePrintJob } from '../queue/use-print';
import { PrintFailureNotice } from './print-failure-notice';
import { PrintFailureSheet } from './print-failure-sheet';

const SETUP_PATHNAME = '/settings/printer';

/** Reports failed jobs: in a sheet on the screen that asked for them, and in a notice on any other. */
export function PrintPrompts() {
  const { t } = useTranslation('printing');
  const pathname = usePathname();
  const failures = usePrintQueue((queue) => queue.failures);
  const dismissFailures = usePrintQueue((queue) => queue.dismissFailures);
  const printJob = usePrintJob();
  const sharePdf = useSharePdf();
  const sheet = useDisclosure();

  const lastFailure = failures.at(-1);
  if (!lastFailure) return null;
  const { name, savedMessage, createPage } = lastFailure.job;
  const title = t('failedJobs', { name, count: failures.length });

  function closeSheet() {
    sheet.close();
    dismissFailures();
  }

  function retryJobs() {
    sheet.close();
    // With its original route, a second failure cannot open a sheet over the next sale.
    for (const failure of failures) printJob(failure.job, failure.pathname);
  }

  function sharePage(createFailedPage: PageFactory) {
    closeSheet();
    sharePdf.run(createFailedPage);
  }

  function openSetup() {
    if (pathname === SETUP_PATHNAME) return closeSheet();
    // The failures stay, so that choosing a printer prints them.
    sheet.close();
    router.navigate(SETUP_PATHNAME);
  }

  if (lastFailure.pathname !== pathname && !sheet.isOpen) {
    return (
      pathname !== SETUP_PATHNAME && (
        <PrintFailureNotice message={title} onOpen={sheet.open} onDismiss={dismissFailures} />
      )
    );
  }
  return (
    <PrintFailureSheet
      title={title}
      reason={lastFailure.reason}
      savedMessage={savedMessage}
      onRetry={retryJobs}
      onSharePdf={failures.length === 1 ? () => sharePage(createPage) : undefined}
      onSetUpPrinter={openSetup}
      onClose={closeSheet}
    />
  );
}
