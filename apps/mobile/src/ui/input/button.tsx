import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { getMaxFontScale, Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useColors } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useIsNarrowScreen } from '../theme/use-is-narrow-screen';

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
  const isNarrowScreen = useIsNarrowScreen();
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
        isNarrowScreen && styles.narrow,
        background ? { backgroundColor: colors[background] } : styles.text,
        { flex },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'bodyLarge'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={getMaxFontScale(label)}
      >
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
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  narrow: { paddingHorizontal: 10 },
  text: { paddingHorizontal: SPACING.xs, gap: 6 },
});
