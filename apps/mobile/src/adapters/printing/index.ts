import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import type { PrintingServices } from '../../services';
import { expoPdfRenderer } from './expo-pdf-renderer';
import { nativeBleTransport } from './native-ble-transport';
import { nativeBluetoothRadio } from './native-bluetooth-radio';
import { nativeClassicTransport } from './native-classic-transport';
import { nativeMessenger } from './native-messenger';
import { readFont } from './read-font';
import { createSkiaTextRasterizer } from './skia-text-rasterizer';

export const nativePrintingServices: PrintingServices = {
  bluetoothRadio: nativeBluetoothRadio,
  classicTransport: Platform.OS === 'android' ? nativeClassicTransport : null,
  bleTransport: nativeBleTransport,
  textRasterizer: createSkiaTextRasterizer(Skia, readFont),
  pdfRenderer: expoPdfRenderer,
  messenger: nativeMessenger,
};
