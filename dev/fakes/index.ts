import { createFakeCatalogueServices } from './catalogue';
import { createFakePrintingServices } from './printing';
import { createFakeCloudServices } from './cloud';
import { createConditionsStore, type FakeDevice } from './conditions';
import { createFakeHaptics } from './fake-haptics';
import { createFakeFileExchange } from './files/fake-file-exchange';

/** Stand-ins for hardware and outside services, shared by the tests and the browser preview. */
export function createFakes({ clock, fileStore, secureStore }: Omit<FakeDevice, 'conditions'>) {
  const device = { conditions: createConditionsStore(), clock, fileStore, secureStore };
  return {
    ...device,
    ...createFakeCatalogueServices(device),
    ...createFakePrintingServices(device),
    ...createFakeCloudServices(device),
    haptics: createFakeHaptics(),
    fileExchange: createFakeFileExchange(fileStore),
  };
}

export type Fakes = ReturnType<typeof createFakes>;
