import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

export const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
};

/** The scrolling, padded body of a screen. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
