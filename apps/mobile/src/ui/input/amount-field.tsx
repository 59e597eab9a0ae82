import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { FittedText } from '../primitives/fitted-text';
import { Icon } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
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

interface AmountFieldProps extends AmountProps {
  isActive: boolean;
  /** Shows a lock, for a value whose change needs an approval. */
  isLocked?: boolean;
  onPress: () => void;
}

/** Shows a number that a `Keypad` edits. Fields share the width of their row. */
export function AmountField({ label, text, variant = 'titleLarge', isActive, isLocked, onPress }: AmountFieldProps) {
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
        <Row gap="xs">
          <Text variant="caption" color={FIELD_LABEL_COLORS[state]} numberOfLines={1}>
            {label}
          </Text>
          {isLocked && <Icon icon={LockKeyhole} size={13} color={FIELD_LABEL_COLORS[state]} />}
        </Row>
        <FittedText variant={variant} hasCaret={isActive}>
          {text}
        </FittedText>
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
