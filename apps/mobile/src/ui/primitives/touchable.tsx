import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices, type HapticEffect } from '../../services';

const FEEDBACK_STYLES = { scale: { opacity: 0.8, transform: [{ scale: 0.97 }] }, fade: { opacity: 0.6 } };
const DISABLED_STYLE = { opacity: 0.45 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Use `fade` for a full-width row. */
  feedback?: keyof typeof FEEDBACK_STYLES;
  hapticEffect?: HapticEffect;
}

export function Touchable({ onPress, style, feedback = 'scale', hapticEffect, ...props }: TouchableProps) {
  const { haptics } = useServices();

  function handlePress() {
    if (hapticEffect) haptics.playEffect(hapticEffect);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && FEEDBACK_STYLES[feedback], props.disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
