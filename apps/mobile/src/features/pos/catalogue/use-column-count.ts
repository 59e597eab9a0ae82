import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SPACING, useHasLargeText } from '../../../ui';

const MIN_TILE_WIDTHS = { phone: 98, tablet: 128, largeText: 148 };
const MIN_TABLET_WIDTH = 600;

export function useColumnCount(): number {
  const { width } = useSafeAreaFrame();
  const deviceClass = width < MIN_TABLET_WIDTH ? 'phone' : 'tablet';
  const columnCount = Math.floor(
    (width - 2 * SPACING.md) / MIN_TILE_WIDTHS[useHasLargeText() ? 'largeText' : deviceClass],
  );
  return Math.max(2, deviceClass === 'phone' ? Math.min(3, columnCount) : columnCount);
}
