import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from '../../services';

const MAX_BLUR_INTENSITY = 1;

/** Android hides the preview only through FLAG_SECURE, which also blocks screenshots. */
export const expoAppSwitcher: AppSwitcher =
  Platform.OS === 'ios'
    ? {
        hidePreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        showPreview: disableAppSwitcherProtectionAsync,
      }
    : { hidePreview: preventScreenCaptureAsync, showPreview: allowScreenCaptureAsync };
