import { createContext, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useDeviceContext, useSession } from '../../../data';
import { useRequiredContext } from '../../../lib/use-required-context';
import { useServices } from '../../../services';
import { createPrintQueue, type PrintQueue } from './print-queue';

const PrintQueueContext = createContext<StoreApi<PrintQueue> | null>(null);

/** Stands above the screens, so that a job continues after its screen has closed. */
export function PrintQueueProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { executor } = useDeviceContext().database;
  const [queue] = useState(() => createPrintQueue(services, executor));
  useEffect(() => () => void queue.getState().disconnect(), [queue]);

  // A failed job offers its PDF, which the next user may not be allowed to see.
  const staffId = useSession((session) => session.staffId);
  useLayoutEffect(() => queue.getState().dismissFailures(), [queue, staffId]);

  return <PrintQueueContext value={queue}>{children}</PrintQueueContext>;
}

export function usePrintQueue<Value>(selectValue: (queue: PrintQueue) => Value): Value {
  return useStore(useRequiredContext(PrintQueueContext, 'PrintQueueProvider'), selectValue);
}
