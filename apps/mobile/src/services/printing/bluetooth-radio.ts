/** iOS reports `unknown` until its Bluetooth service has started and the user has answered its prompt. */
export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface BluetoothDevice {
  address: string;
  name: string | null;
}

export interface BluetoothRadio {
  /** Must be granted before any other Bluetooth call, which would otherwise crash on Android. */
  requestPermission(): Promise<boolean>;
  getState(): Promise<BluetoothState>;
  openSettings(): Promise<void>;
}
