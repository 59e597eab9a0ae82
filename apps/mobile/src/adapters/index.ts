import type { Services } from '../services';
import { expoHaptics } from './expo-haptics';
import { getDeviceLanguageCode } from './expo-localization';
import { openExpoSqlDriver } from './expo-sqlite-driver';
import { nativeCatalogueServices } from './catalogue';
import { nativePrintingServices } from './printing';
import { nativeCloudServices } from './cloud';
import { nativeBackupServices } from './backup';
import { nativeBiometricsServices } from './biometrics';
import { nativeFileServices } from './files';
import { nativeCryptography } from './native-cryptography';
import { systemClock } from './system-clock';

export function createDeviceServices(): Services {
  return {
    ...nativeCatalogueServices,
    ...nativePrintingServices,
    ...nativeCloudServices,
    ...nativeBackupServices,
    ...nativeBiometricsServices,
    ...nativeFileServices,
    clock: systemClock,
    cryptography: nativeCryptography,
    haptics: expoHaptics,
    getDeviceLanguageCode,
    openSqlDriver: openExpoSqlDriver,
  };
}
