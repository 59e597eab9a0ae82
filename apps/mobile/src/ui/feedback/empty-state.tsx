import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile } from '../display/avatar';
import type { IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING, type Tone } from '../theme/tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  illustration?: ReactNode;
  children?: ReactNode;
}

/** Fills a screen that is empty, has no results, is denied or has failed. `message` says what to do next. */
export function EmptyState({ title, message, icon, tone, illustration, children }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={80} />}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="titleLarge" align="center">
          {title}
        </Text>
        <Text variant="bodyStrong" weight="400" color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  text: { width: '100%', maxWidth: 300 },
  message: { lineHeight: 22 },
});
