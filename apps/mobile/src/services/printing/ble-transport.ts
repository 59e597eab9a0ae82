import type { BluetoothDevice } from './bluetooth-radio';

export interface BleCharacteristic {
  serviceUuid: string;
  uuid: string;
  canWriteWithResponse: boolean;
  canWriteWithoutResponse: boolean;
}

export interface BleWriteTarget {
  address: string;
  characteristic: BleCharacteristic;
  packetSize: number;
}

/** Bluetooth Low Energy. */
export interface BleTransport {
  /** Returns a function that ends the scan. `onDevice` can receive one device several times. */
  startScan(onDevice: (device: BluetoothDevice) => void): Promise<() => Promise<void>>;
  /** Never times out on iOS. */
  connect(address: string): Promise<BleCharacteristic[]>;
  /** Returns the most bytes that one packet of this connection can carry. */
  negotiatePacketSize(address: string): Promise<number>;
  writeBytes(target: BleWriteTarget, bytes: Uint8Array): Promise<void>;
  /** Also cancels a pending `connect`. */
  disconnect(address: string): Promise<void>;
}
