import type { TextRasterizer } from '@pos/formats';
import type { BleTransport } from './ble-transport';
import type { BluetoothRadio } from './bluetooth-radio';
import type { ClassicTransport } from './classic-transport';
import type { Messenger } from './messenger';
import type { PdfRenderer } from './pdf-renderer';

export type * from './ble-transport';
export type * from './bluetooth-radio';
export type * from './classic-transport';
export type * from './messenger';
export type * from './pdf-renderer';

export interface BluetoothServices {
  bluetoothRadio: BluetoothRadio;
  /** Null on iOS. */
  classicTransport: ClassicTransport | null;
  bleTransport: BleTransport;
}

export interface PrintingServices extends BluetoothServices {
  textRasterizer: TextRasterizer;
  pdfRenderer: PdfRenderer;
  messenger: Messenger;
}
