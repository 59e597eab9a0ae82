import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useIsNarrowScreen } from '../theme/use-is-narrow-screen';
import { useIsShortScreen } from '../theme/use-is-short-screen';

interface OptionTileProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Leave undefined for a tile that starts an action and is not a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `stacked` puts the icon above the label; `segment` has no outline until it is selected. */
  layout?: 'inline' | 'stacked' | 'segment';
}

/** Tiles share the width of their row. */
export function OptionTile({ label, onPress, icon, isSelected, isDisabled, layout = 'inline' }: OptionTileProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  // Equal widths would break the longest label of a narrow row.
  const flexBasis = useIsNarrowScreen() ? 'auto' : 0;
  const isAction = isSelected === undefined;
  const unselectedColor = layout === 'segment' ? 'onSurfaceVariant' : 'onSurface';
  const color = isSelected ? 'onPrimaryContainer' : unselectedColor;
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, styles[layout], isShortScreen && styles.short, isSelected && styles.selected, { flexBasis }]}
    >
      {icon && (
        <Icon
          icon={icon}
          size={layout === 'stacked' && !isShortScreen ? 22 : 18}
          color={isAction ? 'primary' : color}
        />
      )}
      <Text variant={layout === 'stacked' ? 'bodySmall' : 'label'} weight="600" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  inline: { flexDirection: 'row', gap: 6 },
  stacked: { minWidth: MIN_TOUCH_SIZE, minHeight: 64, gap: SPACING.xs },
  segment: { flexDirection: 'row', gap: 6, borderColor: 'transparent', backgroundColor: 'transparent' },
  short: { minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
