import type { Cryptography, DatabaseStorage } from '@pos/database';
import type { Clock } from '@pos/domain';
import { createContext } from 'react';
import { useRequiredContext } from '../lib/use-required-context';
import type { CatalogueServices } from './catalogue';
import type { PrintingServices } from './printing';
import type { CloudServices } from './cloud';
import type { BackupServices } from './backup';
import type { BiometricsServices } from './biometrics';
import type { FileServices } from './files';
import type { Haptics } from './haptics';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services
  extends BiometricsServices, BackupServices, CloudServices, PrintingServices, CatalogueServices, FileServices {
  clock: Clock;
  cryptography: Cryptography;
  haptics: Haptics;
  /** Returns the ISO 639 code of the phone's language. */
  getDeviceLanguageCode: () => string | null;
  openSqlDriver: DatabaseStorage['openSqlDriver'];
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
