import { router } from 'expo-router';

/** Goes back, or to the POS when a deep link opened the current screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
