import type { Clock, FileStore, SecureStore } from '@pos/domain';
import { createStore } from 'zustand';

/** The state of the simulated phone. Tests and the dev panel set it, and the fakes read it. */
export interface Conditions {
  isOffline: boolean;
  arePermissionsDenied: boolean;
}

export function createConditionsStore() {
  return createStore<Conditions>(() => ({ isOffline: false, arePermissionsDenied: false }));
}

export type ConditionsStore = ReturnType<typeof createConditionsStore>;

/** What all the fakes of one simulated phone share. */
export interface FakeDevice {
  conditions: ConditionsStore;
  clock: Clock;
  fileStore: FileStore;
  secureStore: SecureStore;
}
