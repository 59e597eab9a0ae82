import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useDeviceContext } from '../../../data';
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
  return <PrintQueueContext value={queue}>{children}</PrintQueueContext>;
}

export function usePrintQueue<Value>(selectValue: (queue: PrintQueue) => Value): Value {
  return useStore(useRequiredContext(PrintQueueContext, 'PrintQueueProvider'), selectValue);
}
