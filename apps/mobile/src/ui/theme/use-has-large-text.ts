import { useWindowDimensions } from 'react-native';

/** Above this font scale, dense layouts use fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.15;
}
