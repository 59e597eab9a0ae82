import type { Printer } from '@pos/database';
import type { BleCharacteristic, BleTransport, BluetoothServices } from '../../../services';
import { PrinterError } from './printer-error';

export type ByteWriter = (bytes: Uint8Array) => Promise<void>;

/** Each pattern matches the 16-bit and the 128-bit form of a UUID. */
const PRINT_CHARACTERISTIC_PATTERN = /^(0000)?2af1($|-)/i;
const STANDARD_SERVICE_PATTERN = /^(0000)?18[0-9a-e][0-9a-f]($|-)/i;
/** What every BLE connection can carry. Android rejects the negotiation when a printer refuses more. */
const MIN_PACKET_SIZE = 20;
const MAX_PACKET_SIZE = 100;

/** Most printers use 2AF1. Otherwise the data goes to a vendor's service; a standard one could rename the device. */
function findPrintCharacteristic(characteristics: BleCharacteristic[]): BleCharacteristic | undefined {
  const writable = characteristics.filter((item) => item.canWriteWithResponse || item.canWriteWithoutResponse);
  return (
    writable.find(({ uuid }) => PRINT_CHARACTERISTIC_PATTERN.test(uuid)) ??
    writable.find(({ serviceUuid }) => !STANDARD_SERVICE_PATTERN.test(serviceUuid))
  );
}

async function connectBlePrinter(transport: BleTransport, address: string): Promise<ByteWriter> {
  const characteristic = findPrintCharacteristic(await transport.connect(address));
  if (!characteristic) throw new PrinterError('notAPrinter');
  const negotiatedSize = await transport.negotiatePacketSize(address).catch(() => MIN_PACKET_SIZE);
  const packetSize = Math.min(MAX_PACKET_SIZE, negotiatedSize);
  return (bytes) => transport.writeBytes({ address, characteristic, packetSize }, bytes);
}

export async function connectPrinter(
  services: BluetoothServices,
  { transport, address }: Printer,
): Promise<ByteWriter> {
  const { bleTransport, classicTransport } = services;
  if (transport === 'ble') return connectBlePrinter(bleTransport, address);
  if (!classicTransport) throw new PrinterError('bluetoothUnsupported');
  await classicTransport.connect(address);
  return (bytes) => classicTransport.writeBytes(address, bytes);
}

export async function disconnectPrinter(services: BluetoothServices, { transport, address }: Printer): Promise<void> {
  await (transport === 'ble' ? services.bleTransport : services.classicTransport)?.disconnect(address);
}
