import { FittedText } from '../primitives/fitted-text';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADII, TONES, type Tone } from '../theme/tokens';
import { useIsShortScreen } from '../theme/use-is-short-screen';
import { FIELD_LABEL_COLORS, useFieldBoxStyle } from './field-frame';

interface AmountProps {
  label: string;
  text: string;
  variant?: 'headline' | 'titleLarge';
}

/** Shows a number that a `Keypad` edits. Fields share the width of their row. */
export function AmountField({
  label,
  text,
  variant = 'titleLarge',
  isActive,
  onPress,
}: AmountProps & { isActive: boolean; onPress: () => void }) {
  const state = isActive ? 'focused' : 'normal';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      aria-selected={isActive}
      feedback="fade"
      onPress={onPress}
      style={[useFieldBoxStyle(state), useBoxStyle()]}
    >
      <Column flex={1}>
        <Text variant="caption" color={FIELD_LABEL_COLORS[state]} numberOfLines={1}>
          {label}
        </Text>
        <FittedText variant={variant}>{text}</FittedText>
      </Column>
    </Touchable>
  );
}

/** Shows a calculated number beside an `AmountField`. */
export function AmountResult({ label, text, variant = 'titleLarge', tone }: AmountProps & { tone: Tone }) {
  const { background, foreground } = TONES[tone];
  return (
    <Column
      accessible
      aria-label={`${label} ${text}`}
      aria-live="polite"
      background={background}
      paddingX="md"
      justify="center"
      style={useBoxStyle()}
    >
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
      <FittedText variant={variant} color={tone === 'neutral' ? 'onSurface' : foreground}>
        {text}
      </FittedText>
    </Column>
  );
}

function useBoxStyle() {
  return { flex: 1, minHeight: useIsShortScreen() ? 60 : 76, borderRadius: RADII.control };
}
