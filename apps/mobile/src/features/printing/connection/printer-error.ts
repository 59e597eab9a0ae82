export type PrinterFailureReason =
  | 'noPrinter'
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'unreachable'
  | 'notAPrinter'
  | 'timeout'
  | 'disconnected'
  | 'unexpected';

export class PrinterError extends Error {
  override readonly name = 'PrinterError';
  readonly reason: PrinterFailureReason;

  constructor(reason: PrinterFailureReason, options?: ErrorOptions) {
    super(`Printing failed with reason "${reason}"`, options);
    this.reason = reason;
  }
}

export function getFailureReason(
  error: unknown,
  defaultReason: PrinterFailureReason = 'unexpected',
): PrinterFailureReason {
  return error instanceof PrinterError ? error.reason : defaultReason;
}
