import { PAPER_WIDTH_SETTING } from '@pos/database';
import { createReceiptPage, encodeReceipt, type PaperWidth, type Receipt } from '@pos/formats';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../data';
import { useServices } from '../../../services';
import { useSnackbar } from '../../../ui';
import type { PrintJob } from './print-queue';
import { usePrintQueue } from './print-queue-provider';

/** Returns a function that queues a job and returns at once. `PrintPrompts` shows a failure. */
export function usePrintJob(): (job: PrintJob, pathname?: string) => void {
  const { t } = useTranslation('printing');
  const { haptics } = useServices();
  const { showSuccess } = useSnackbar();
  const currentPathname = usePathname();
  const enqueueJob = usePrintQueue((queue) => queue.enqueueJob);
  return (job, pathname = currentPathname) =>
    void enqueueJob(job, pathname).then((outcome) => {
      if (outcome === 'printed') showSuccess(t('sent', { name: job.name }));
      if (outcome === 'failed') haptics.playEffect('error');
    });
}

interface ReceiptJob extends Pick<PrintJob, 'name' | 'savedMessage'>, Partial<Pick<PrintJob, 'createPage'>> {
  createReceipt: (paperWidth: PaperWidth) => Receipt;
}

/** Like `usePrintJob`. Unless the job has its own PDF, a failure offers the receipt as one. */
export function usePrintReceipt(): (job: ReceiptJob) => void {
  const printJob = usePrintJob();
  const currentPaperWidth = useSetting(PAPER_WIDTH_SETTING);
  return ({ createReceipt, ...job }) =>
    printJob({
      createPage: () => createReceiptPage(createReceipt(currentPaperWidth), job.name),
      encodeBytes: (paperWidth, rasterizer) => encodeReceipt(createReceipt(paperWidth), rasterizer),
      ...job,
    });
}

export function useIsPrinting(jobName: string): boolean {
  return usePrintQueue((queue) => queue.pendingNames.includes(jobName));
}
