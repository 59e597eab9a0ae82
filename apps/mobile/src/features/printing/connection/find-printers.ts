import type { Printer } from '@pos/database';
import type { BluetoothDevice, BluetoothServices } from '../../../services';
import { assertBluetoothReady } from './assert-bluetooth-ready';

const SCAN_DURATION_MS = 8000;

function waitForScanEnd(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, SCAN_DURATION_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/**
 * Reports each named device once, because printers do not reliably advertise what they are.
 * A printer that has both transports is reported with Classic, which is faster.
 */
export async function findPrinters(
  { bluetoothRadio, classicTransport, bleTransport }: BluetoothServices,
  onPrinter: (printer: Printer) => void,
  signal: AbortSignal,
): Promise<void> {
  const seenAddresses = new Set<string>();
  function reportDevice(transport: Printer['transport'], { address, name }: BluetoothDevice) {
    if (!name || seenAddresses.has(address) || signal.aborted) return;
    seenAddresses.add(address);
    onPrinter({ transport, address, name });
  }

  await assertBluetoothReady(bluetoothRadio);
  for (const device of (await classicTransport?.listPairedDevices()) ?? []) reportDevice('classic', device);
  const stopScan = await bleTransport.startScan((device) => reportDevice('ble', device));
  if (!signal.aborted) await waitForScanEnd(signal);
  await stopScan();
}
