import { encodeBase64 } from '@pos/formats';
import BluetoothClassic from 'react-native-bluetooth-classic';
import type { ClassicTransport } from '../../services';

export const nativeClassicTransport: ClassicTransport = {
  listPairedDevices: () => BluetoothClassic.getBondedDevices(),
  async connect(address) {
    await BluetoothClassic.connectToDevice(address);
  },
  async writeBytes(address, bytes) {
    await BluetoothClassic.writeToDevice(address, encodeBase64(bytes), 'base64');
  },
  async disconnect(address) {
    await BluetoothClassic.disconnectFromDevice(address);
  },
};
