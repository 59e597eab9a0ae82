import { PAPER_WIDTH_SETTING, PRINTER_SETTING, readSetting, type Executor, type Printer } from '@pos/database';
import type { PaperWidth, TextRasterizer } from '@pos/formats';
import { createStore } from 'zustand';
import type { PrintingServices } from '../../../services';
import type { PageFactory } from '../../sharing';
import { PrinterClient } from '../connection/printer-client';
import { getFailureReason, PrinterError, type PrinterFailureReason } from '../connection/printer-error';
import { waitForDuration } from '../connection/timing';

export interface PrintJob {
  /** What the user calls it, such as the invoice number. One job of each name can wait at a time. */
  name: string;
  encodeBytes: (paperWidth: PaperWidth, rasterizer: TextRasterizer) => Promise<Uint8Array>;
  /** The PDF that is offered when printing fails. */
  createPage: PageFactory;
  /** Says what is saved despite a failure. */
  savedMessage?: string;
}

export interface PrintFailure {
  job: PrintJob;
  reason: PrinterFailureReason;
  /** The route on which the job was requested. */
  pathname: string;
}

export interface PrintQueue {
  pendingNames: string[];
  failures: PrintFailure[];
  /** Never rejects: a failure is added to `failures`. */
  enqueueJob: (job: PrintJob, pathname: string) => Promise<'printed' | 'failed' | 'duplicate'>;
  /** Throws a `PrinterError`. */
  testConnection: (printer: Printer) => Promise<void>;
  dismissFailures: () => void;
  disconnect: () => Promise<void>;
}

export function createPrintQueue(services: PrintingServices, executor: Executor) {
  const client = new PrinterClient(services);
  let lastTask = Promise.resolve();

  // Drawing a long Hindi receipt in one task would delay the taps of the next sale.
  const yieldingRasterizer: TextRasterizer = {
    async rasterizeText(text, style) {
      await waitForDuration(0);
      return services.textRasterizer.rasterizeText(text, style);
    },
  };

  function runInOrder(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  // The settings are read for each attempt, so that a retry uses a printer that was chosen after the failure.
  async function printJob(job: PrintJob) {
    const printer = await readSetting(executor, PRINTER_SETTING);
    if (!printer) throw new PrinterError('noPrinter');
    const paperWidth = await readSetting(executor, PAPER_WIDTH_SETTING);
    await client.sendBytes(printer, await job.encodeBytes(paperWidth, yieldingRasterizer));
  }

  return createStore<PrintQueue>((set, get) => ({
    pendingNames: [],
    failures: [],
    async enqueueJob(job, pathname) {
      if (get().pendingNames.includes(job.name)) return 'duplicate';
      set(({ pendingNames, failures }) => ({
        pendingNames: [...pendingNames, job.name],
        failures: failures.filter((failure) => failure.job.name !== job.name),
      }));
      try {
        await runInOrder(() => printJob(job));
        return 'printed';
      } catch (error) {
        set(({ failures }) => ({ failures: [...failures, { job, pathname, reason: getFailureReason(error) }] }));
        return 'failed';
      } finally {
        set(({ pendingNames }) => ({ pendingNames: pendingNames.filter((name) => name !== job.name) }));
      }
    },
    testConnection: (printer) => runInOrder(() => client.sendBytes(printer, new Uint8Array())),
    dismissFailures: () => set({ failures: [] }),
    disconnect: () => client.disconnect(),
  }));
}
