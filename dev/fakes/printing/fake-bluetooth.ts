import type { Printer } from '@pos/database';
import type { BleCharacteristic, BluetoothServices } from '@pos/mobile/src/services';
import type { ConditionsStore } from '../conditions';
import type { FakePrinter } from './fake-printer';

export const CLASSIC_PRINTER: Printer = { transport: 'classic', address: '66:22:00:00:00:01', name: 'MPT-II' };
export const BLE_PRINTER: Printer = { transport: 'ble', address: '66:22:00:00:00:02', name: 'PT-210 BLE' };
export const BLE_WATCH: Printer = { transport: 'ble', address: '66:22:00:00:00:03', name: 'Fitness Band' };

const WRITABLE = { canWriteWithResponse: true, canWriteWithoutResponse: false };
const DEVICE_NAME_CHARACTERISTIC: BleCharacteristic = { serviceUuid: '1800', uuid: '2a00', ...WRITABLE };
const PRINT_CHARACTERISTIC: BleCharacteristic = { serviceUuid: '18f0', uuid: '2af1', ...WRITABLE };
const MAX_PRINTER_PACKET_SIZE = 100;

export function createFakeBluetooth(conditions: ConditionsStore, printer: FakePrinter): BluetoothServices {
  function assertRadioUsable() {
    if (conditions.getState().arePermissionsDenied) throw new Error('Missing BLUETOOTH_CONNECT permission');
    if (printer.getState().isBluetoothOff) throw new Error('Bluetooth is not enabled');
  }

  return {
    bluetoothRadio: {
      requestPermission: async () => !conditions.getState().arePermissionsDenied,
      getState: async () => (printer.getState().isBluetoothOff ? 'off' : 'on'),
      /** Acts as a user who switches Bluetooth on there. */
      openSettings: async () => printer.setState({ isBluetoothOff: false }),
    },
    classicTransport: {
      async listPairedDevices() {
        assertRadioUsable();
        return [CLASSIC_PRINTER];
      },
      async connect() {
        assertRadioUsable();
        await printer.connect();
      },
      writeBytes: (_, bytes) => printer.receiveBytes(bytes),
      disconnect: printer.disconnect,
    },
    bleTransport: {
      async startScan(onDevice) {
        assertRadioUsable();
        if (printer.getState().fault !== 'switchedOff') onDevice(BLE_PRINTER);
        onDevice(BLE_WATCH);
        return async () => {};
      },
      async connect(address) {
        assertRadioUsable();
        if (address === BLE_WATCH.address) return [DEVICE_NAME_CHARACTERISTIC];
        await printer.connect();
        return [DEVICE_NAME_CHARACTERISTIC, PRINT_CHARACTERISTIC];
      },
      negotiatePacketSize: async () => 182,
      async writeBytes({ characteristic, packetSize }, bytes) {
        if (packetSize > MAX_PRINTER_PACKET_SIZE) throw new Error(`packetSize ${packetSize} is too large`);
        if (characteristic === PRINT_CHARACTERISTIC) await printer.receiveBytes(bytes);
      },
      disconnect: printer.disconnect,
    },
  };
}
