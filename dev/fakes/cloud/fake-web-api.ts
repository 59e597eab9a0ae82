import { DomainError, type WebApiBatch, type WebApiEndpoint } from '@pos/domain';
import { createStore } from 'zustand';
import type { FakeConnection } from './fake-connection';

export const FAKE_WEB_API_ENDPOINT: WebApiEndpoint = { url: 'https://shop.example/sync', apiKey: 'fake-key' };
export const FAKE_WEB_API_BEHAVIORS = ['accept', 'reject', 'fail'] as const;

export function createFakeWebApi({ assertOnline }: FakeConnection) {
  const state = createStore<{ behavior: (typeof FAKE_WEB_API_BEHAVIORS)[number]; acceptedRowCount: number }>(() => ({
    behavior: 'accept',
    acceptedRowCount: 0,
  }));
  return {
    state,
    async sendRows({ apiKey }: WebApiEndpoint, { rows }: WebApiBatch) {
      const { behavior, acceptedRowCount } = state.getState();
      assertOnline();
      if (apiKey !== FAKE_WEB_API_ENDPOINT.apiKey) throw new DomainError({ code: 'apiKeyRefused' });
      if (behavior === 'fail') throw new DomainError({ code: 'serverFailure', httpStatus: 503 });
      if (behavior === 'reject')
        return { accepted: [], rejected: rows.map(({ id }) => ({ id, reason: 'The period is closed' })) };
      state.setState({ acceptedRowCount: acceptedRowCount + rows.length });
      return { accepted: rows.map((row) => row.id), rejected: [] };
    },
  };
}
