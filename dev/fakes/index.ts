import type { FileStore } from '@pos/domain';
import { createConditionsStore } from './conditions';
import { createFakeHaptics } from './fake-haptics';
import { createFakeFileExchange } from './files/fake-file-exchange';
import { createFakeFileStore } from './files/fake-file-store';

/** Stand-ins for hardware and outside services, shared by the tests and the browser preview. */
export function createFakes(fileStore: FileStore = createFakeFileStore()) {
  const device = { conditions: createConditionsStore(), fileStore };
  return {
    ...device,
    haptics: createFakeHaptics(),
    fileExchange: createFakeFileExchange(fileStore),
  };
}

export type Fakes = ReturnType<typeof createFakes>;
