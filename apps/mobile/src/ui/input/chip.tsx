import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '../theme/tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  color?: ColorName;
}

export function Chip({ label, onPress, isSelected = false, icon, trailingIcon, color = 'onSurface' }: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onInverseSurface' : color;
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <Row gap="xs" paddingX="md" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
