import type { BarcodeScanner } from './barcode-scanner';
import type { ImageEncoder } from './image-encoder';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photo-picker';

export type * from './barcode-scanner';
export type * from './device-permission';
export type * from './image-encoder';
export type * from './notifier';
export type * from './photo-picker';
export * from './use-is-permission-granted';

export interface CatalogueServices {
  barcodeScanner: BarcodeScanner;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  notifier: Notifier;
  /** Opens this app's page in the phone's settings, where a denied permission can be granted. */
  openAppSettings: () => Promise<void>;
}
