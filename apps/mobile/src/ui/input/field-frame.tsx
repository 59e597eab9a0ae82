import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/theme';
import { RADII, SPACING, type ColorName } from '../theme/tokens';

export interface FieldProps {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** The field's share of a row's width. */
  flex?: number;
}

export type FieldState = 'normal' | 'focused' | 'invalid';

export const FIELD_LABEL_COLORS: Record<FieldState, ColorName> = {
  normal: 'onSurfaceVariant',
  focused: 'primary',
  invalid: 'error',
};

/** Returns the style of a field's outlined box. */
export function useFieldBoxStyle(state: FieldState) {
  const styles = useStyles();
  return [styles.box, styles[state]];
}

/** Puts the error or the hint under a field. */
export function FieldFrame({
  errorMessage,
  hint,
  flex,
  children,
}: Omit<FieldProps, 'label'> & { children: ReactNode }) {
  return (
    <Column flex={flex} style={{ gap: 6 }}>
      {children}
      {errorMessage !== undefined && (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon icon={CircleAlert} size={16} color="error" />
          <Text variant="bodySmall" color="error">
            {errorMessage}
          </Text>
        </Row>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  normal: { borderWidth: 1, borderColor: colors.outline, paddingHorizontal: SPACING.md, paddingVertical: 1 },
  focused: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: SPACING.md - 1 },
  invalid: { borderWidth: 2, borderColor: colors.error, paddingHorizontal: SPACING.md - 1 },
}));
