import type { BiometricsServices } from '@pos/mobile/src/services';
import { createStore } from 'zustand';
import type { FakeDevice } from '../conditions';

export function createFakeBiometricsServices({ conditions }: FakeDevice) {
  const state = createStore(() => ({ isEnrolled: true, isMatching: true }));
  const biometrics = {
    state,
    isEnrolled: async () => state.getState().isEnrolled,
    async authenticateUser() {
      const { isEnrolled, isMatching } = state.getState();
      return isEnrolled && isMatching && !conditions.getState().arePermissionsDenied;
    },
  };
  const appSwitcher = {
    isPreviewHidden: false,
    async hidePreview() {
      appSwitcher.isPreviewHidden = true;
    },
    async showPreview() {
      appSwitcher.isPreviewHidden = false;
    },
  };
  return { biometrics, appSwitcher } satisfies BiometricsServices;
}
