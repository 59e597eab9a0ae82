import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, type SpacingName } from '../theme/tokens';

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
  paddingX?: SpacingName;
}

/** The whole row toggles the switch. */
export function SwitchRow({ label, value, onChange, description, icon, isDisabled, paddingX }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      feedback="fade"
      hapticEffect="selection"
      onPress={() => onChange(!value)}
    >
      <Row gap="md" paddingX={paddingX} paddingY={paddingX ? 'sm' : 'xs'} style={styles.row}>
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        <Column flex={1}>
          <Text variant="bodyStrong" weight="500">
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </Column>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE },
  track: { width: 48, padding: 3, borderRadius: RADII.full, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: colors.surface },
}));
