import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useColors } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  header: { background: 'headerVariant', foreground: 'onHeader' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveTonal: { background: 'errorContainer', foreground: 'error' },
  text: { background: null, foreground: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** 48 dp high instead of 56. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The button's share of a row's width. */
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = variant === 'text',
  isLoading,
  isDisabled,
  flex,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.text,
        { flex },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text variant={isCompact ? 'bodyStrong' : 'bodyLarge'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  text: { paddingHorizontal: SPACING.xs, gap: 6 },
});
