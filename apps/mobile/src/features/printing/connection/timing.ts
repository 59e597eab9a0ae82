import { PrinterError } from './printer-error';

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Rejects with reason `timeout` when `operation` takes longer than `timeoutMs`. */
export function enforceTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new PrinterError('timeout')), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
