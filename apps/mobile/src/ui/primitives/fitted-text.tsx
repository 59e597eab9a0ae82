import { sumBy } from '@pos/domain';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TYPOGRAPHY } from '../theme/tokens';
import { Column } from './layout';
import { MAX_FONT_SCALE, Text, type TextProps } from './text';

// The advance widths of Inter Bold, as fractions of the font size.
const DIGIT_WIDTH = 0.66;
const SYMBOL_WIDTHS: Record<string, number> = { ',': 0.3, '.': 0.3, ' ': 0.3, '%': 1.05 };
const CARET_WIDTH = 2;

interface FittedTextProps extends TextProps {
  children: string;
  /** Marks the number that a `Keypad` edits. */
  hasCaret?: boolean;
}

/** One line of figures that shrinks to its container's width, because an amount must never be cut off. */
export function FittedText({ children, variant = 'body', hasCaret, style, ...props }: FittedTextProps) {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const relativeWidth = sumBy([...children], (character) => SYMBOL_WIDTHS[character] ?? DIGIT_WIDTH);
  const fittingFontSize = Math.floor((width - CARET_WIDTH) / (relativeWidth * fontScale));
  const isTooWide = width > 0 && fittingFontSize < TYPOGRAPHY[variant].fontSize;
  const fontSize = isTooWide ? fittingFontSize : TYPOGRAPHY[variant].fontSize;

  return (
    <View
      style={[{ alignSelf: 'stretch' }, hasCaret && { flexDirection: 'row', alignItems: 'center' }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Text isNumeric variant={variant} style={[style, isTooWide && { fontSize }]} {...props}>
        {children}
      </Text>
      {hasCaret && <Column background="primary" style={{ width: CARET_WIDTH, height: fontSize, marginLeft: 2 }} />}
    </View>
  );
}
