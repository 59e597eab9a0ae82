import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { MIN_TOUCH_SIZE, type ColorName } from '../theme/tokens';

export interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 24 }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} feedback="fade" style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
