import { use, type ReactNode } from 'react';
import { ErrorBanner } from '../feedback/banner';
import { Column, Row } from '../primitives/layout';
import { TouchBlocker } from '../primitives/touch-blocker';
import { createStyles } from '../theme/theme';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { IsAboveTabBarContext } from './screen';

interface ActionBarProps {
  children: ReactNode;
  isStacked?: boolean;
  /** The failure of the bar's action, shown above it. */
  error?: Error | null;
}

/** Ignores taps briefly after mounting. Where one bar replaces another with different actions, give each a `key`. */
export function ActionBar({ children, isStacked, error }: ActionBarProps) {
  const styles = useStyles();
  const Layout = isStacked ? Column : Row;
  return (
    <Column background="surface" style={[styles.bar, use(IsAboveTabBarContext) && styles.docked]}>
      <Column gap="sm" paddingX="lg" style={styles.content}>
        <ErrorBanner error={error} />
        <Layout gap="sm" align="stretch">
          {children}
        </Layout>
      </Column>
      <TouchBlocker />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, borderTopWidth: 1, borderColor: colors.outlineVariant },
  docked: { paddingTop: SPACING.sm },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
