import { createConditionsStore } from './conditions';
import { createFakeHaptics } from './fake-haptics';

/** Stand-ins for hardware and outside services, shared by the tests and the browser preview. */
export function createFakes() {
  return { conditions: createConditionsStore(), haptics: createFakeHaptics() };
}

export type Fakes = ReturnType<typeof createFakes>;
