import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this height, a sheet with a keypad fits only with smaller controls. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < 740;
}
