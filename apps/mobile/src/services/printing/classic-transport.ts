import type { BluetoothDevice } from './bluetooth-radio';

/** The serial port profile of Bluetooth Classic. A device is paired in the phone's settings. */
export interface ClassicTransport {
  listPairedDevices(): Promise<BluetoothDevice[]>;
  connect(address: string): Promise<void>;
  /** Resolves when the phone has taken the bytes, even if the printer has no paper. */
  writeBytes(address: string, bytes: Uint8Array): Promise<void>;
  disconnect(address: string): Promise<void>;
}
