import { createFakeCatalogueServices } from './catalogue';
import { createFakePrintingServices } from './printing';
import { createFakeCloudServices } from './cloud';
import { createFakeBackupServices } from './backup';
import { createFakeBiometricsServices } from './biometrics';
import { createConditionsStore, type FakeDevice } from './conditions';
import { createFakeHaptics } from './fake-haptics';
import { createFakeArchiver } from './files/fake-archiver';
import { createFakeFileExchange } from './files/fake-file-exchange';

/** Stand-ins for hardware and outside services, shared by the tests and the browser preview. */
export function createFakes({ clock, fileStore, secureStore }: Omit<FakeDevice, 'conditions'>) {
  const device = { conditions: createConditionsStore(), clock, fileStore, secureStore };
  return {
    ...device,
    ...createFakeCatalogueServices(device),
    ...createFakePrintingServices(device),
    ...createFakeCloudServices(device),
    ...createFakeBackupServices(device),
    ...createFakeBiometricsServices(device),
    haptics: createFakeHaptics(),
    fileExchange: createFakeFileExchange(fileStore),
    archiver: createFakeArchiver(fileStore),
  };
}

export type Fakes = ReturnType<typeof createFakes>;
