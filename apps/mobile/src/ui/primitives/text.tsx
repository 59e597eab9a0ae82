import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { getFontFamily, hasDevanagari, type FontWeight } from '../theme/fonts';
import { useColors } from '../theme/theme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../theme/tokens';

export const MAX_FONT_SCALE = 1.5;
const MIN_DEVANAGARI_FONT_SIZE = 13;
// Devanagari has marks above and below its letters, which a tighter line would clip.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits the same width. */
  isNumeric?: boolean;
}

/** An amount of one crore or more cannot wrap, and enlarged it would not fit beside other content. */
export function getMaxFontScale(text: string): number {
  return /\d,\d\d,\d\d,\d{3}/.test(text) ? 1 : MAX_FONT_SCALE;
}

function getMetrics(variant: TextVariant, content: string): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = TYPOGRAPHY[variant];
  if (!hasDevanagari(content)) return { fontSize, lineHeight, letterSpacing };
  const devanagariFontSize = Math.max(fontSize, MIN_DEVANAGARI_FONT_SIZE);
  return {
    fontSize: devanagariFontSize,
    lineHeight: Math.max(lineHeight, Math.round(devanagariFontSize * DEVANAGARI_LINE_HEIGHT_RATIO)),
    letterSpacing: 0,
  };
}

export function Text({ variant = 'body', color = 'onSurface', weight, align, isNumeric, style, ...props }: TextProps) {
  const colors = useColors();
  const content = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const textStyle: TextStyle = {
    ...getMetrics(variant, content),
    fontFamily: getFontFamily(content, weight ?? TYPOGRAPHY[variant].fontWeight),
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    color: colors[color],
    textAlign: align,
    flexShrink: isNumeric ? 0 : 1,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />;
}
