import { DomainError, type SecureStore } from '@pos/domain';
import type { ConditionsStore } from '../conditions';

export const FAKE_SESSION_KEY = 'fakeSession';

/** The failures that every fake service shares. */
export function createFakeConnection(conditions: ConditionsStore, secureStore: SecureStore) {
  function assertOnline() {
    if (conditions.getState().isOffline) throw new DomainError({ code: 'serverUnreachable' });
  }

  async function assertSignedIn() {
    assertOnline();
    if ((await secureStore.getSecret(FAKE_SESSION_KEY)) === null) throw new DomainError({ code: 'unauthorized' });
  }

  return { assertOnline, assertSignedIn, secureStore };
}

export type FakeConnection = ReturnType<typeof createFakeConnection>;
