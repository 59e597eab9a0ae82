import type { Printer } from '@pos/database';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services';
import { findPrinters } from '../connection/find-printers';
import { getFailureReason, type PrinterFailureReason } from '../connection/printer-error';

/** Starts searching when its component mounts. */
export function usePrinterSearch() {
  const services = useServices();
  const [printers, setPrinters] = useState<Printer[]>([]);
  const [isSearching, setIsSearching] = useState(true);
  const [failureReason, setFailureReason] = useState<PrinterFailureReason | null>(null);

  useEffect(() => {
    if (!isSearching) return;
    const controller = new AbortController();
    void findPrinters(services, (printer) => setPrinters((found) => [...found, printer]), controller.signal)
      .catch((error) => setFailureReason(getFailureReason(error)))
      .then(() => !controller.signal.aborted && setIsSearching(false));
    return () => controller.abort();
  }, [services, isSearching]);

  function restartSearch() {
    setPrinters([]);
    setFailureReason(null);
    setIsSearching(true);
  }

  return { printers, isSearching, failureReason, restartSearch, stopSearch: () => setIsSearching(false) };
}
