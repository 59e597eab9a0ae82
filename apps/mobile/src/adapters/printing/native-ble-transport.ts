import { Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import type { BleTransport } from '../../services';

const REQUESTED_MTU = 185;
const PACKET_HEADER_SIZE = 3;

export const nativeBleTransport: BleTransport = {
  async startScan(onDevice) {
    const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) =>
      onDevice({ address: id, name: advertising.localName ?? name ?? null }),
    );
    await BleManager.scan({ scanMode: BleScanMode.LowLatency });
    return async () => {
      subscription.remove();
      await BleManager.stopScan();
    };
  },
  async connect(address) {
    await BleManager.connect(address);
    const { characteristics = [] } = await BleManager.retrieveServices(address);
    return characteristics.map(({ service, characteristic, properties }) => ({
      serviceUuid: service,
      uuid: characteristic,
      canWriteWithResponse: properties.Write !== undefined,
      canWriteWithoutResponse: properties.WriteWithoutResponse !== undefined,
    }));
  },
  negotiatePacketSize: async (address) =>
    Platform.OS === 'android'
      ? (await BleManager.requestMTU(address, REQUESTED_MTU)) - PACKET_HEADER_SIZE
      : BleManager.getMaximumWriteValueLengthForWithoutResponse(address),
  writeBytes({ address, characteristic: { serviceUuid, uuid, canWriteWithResponse }, packetSize }, bytes) {
    return canWriteWithResponse
      ? BleManager.write(address, serviceUuid, uuid, [...bytes], packetSize)
      : BleManager.writeWithoutResponse(address, serviceUuid, uuid, [...bytes], packetSize);
  },
  disconnect: (address) => BleManager.disconnect(address),
};
