import type { ReactNode } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Awning } from '../artwork/awning';
import { Column } from '../primitives/layout';
import { useColors } from '../theme/theme';
import { SPACING } from '../theme/tokens';

const STRIPE_WIDTH = 40;

/** The striped awning behind the shop's name. It covers the status bar. */
export function BrandHeader({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const oddStripeCount = 2 * Math.floor(width / STRIPE_WIDTH / 2) + 1;
  return (
    <Column style={{ paddingTop: insets.top, paddingBottom: SPACING.xl }}>
      <Awning stripeCount={oddStripeCount} stripeColors={[colors.header, colors.headerStripe]} />
      {children}
    </Column>
  );
}
