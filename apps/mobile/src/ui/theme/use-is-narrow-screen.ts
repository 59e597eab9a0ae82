import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** True on a small phone, and on an ordinary one with large text. */
export function useIsNarrowScreen(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().width / fontScale < 360;
}
