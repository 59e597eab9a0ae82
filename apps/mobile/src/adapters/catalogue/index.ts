import { Linking } from 'react-native';
import type { CatalogueServices } from '../../services';
import { expoBarcodeScanner } from './expo-barcode-scanner';
import { expoImageEncoder } from './expo-image-encoder';
import { expoNotifier } from './expo-notifier';
import { expoPhotoPicker } from './expo-photo-picker';

export const nativeCatalogueServices: CatalogueServices = {
  barcodeScanner: expoBarcodeScanner,
  photoPicker: expoPhotoPicker,
  imageEncoder: expoImageEncoder,
  notifier: expoNotifier,
  openAppSettings: () => Linking.openSettings(),
};
