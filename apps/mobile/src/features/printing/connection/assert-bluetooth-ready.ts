import type { BluetoothRadio } from '../../../services';
import { PrinterError } from './printer-error';
import { waitForDuration } from './timing';

const POLL_INTERVAL_MS = 250;
/** Long enough to read and answer the permission prompt of iOS. */
const STARTUP_TIMEOUT_MS = 30_000;

const FAILURE_REASONS = {
  off: 'bluetoothOff',
  unknown: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
} as const;

/** Asks for the permission when it is missing. Throws a `PrinterError`. */
export async function assertBluetoothReady(radio: BluetoothRadio): Promise<void> {
  if (!(await radio.requestPermission())) throw new PrinterError('permissionDenied');
  let state = await radio.getState();
  for (let elapsedMs = 0; state === 'unknown' && elapsedMs < STARTUP_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitForDuration(POLL_INTERVAL_MS);
    state = await radio.getState();
  }
  if (state !== 'on') throw new PrinterError(FAILURE_REASONS[state]);
}
