import { StyleSheet } from 'react-native';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADII } from '../theme/tokens';

const MIN_BAR_HEIGHT = 2;
const PALETTES = {
  surface: { bar: 'chartSecondary', highlightedBar: 'primary', text: 'onSurfaceVariant', highlightedText: 'onSurface' },
  header: { bar: 'chartSecondary', highlightedBar: 'onHeader', text: 'onHeaderVariant', highlightedText: 'onHeader' },
} as const;

export interface Bar {
  label: string;
  value: number;
  /** The part of `value` that is drawn on top, in the lighter colour. */
  secondaryValue?: number;
  valueText: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  /** Up to seven fit on a phone. */
  bars: Bar[];
  background?: keyof typeof PALETTES;
  maxBarHeight?: number;
}

export function BarChart({ bars, background = 'surface', maxBarHeight = 68 }: BarChartProps) {
  const palette = PALETTES[background];
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Row align="flex-end">
      {bars.map(({ label, value, secondaryValue = 0, valueText, isHighlighted }, index) => {
        const textProps = {
          variant: 'caption',
          weight: isHighlighted ? '700' : '500',
          color: isHighlighted ? palette.highlightedText : palette.text,
          maxFontSizeMultiplier: 1.1,
          numberOfLines: 1,
          style: styles.text,
        } as const;
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * maxBarHeight);
        return (
          <Column key={index} accessible aria-label={`${label} ${valueText}`} flex={1} align="center" gap="xs">
            <Text {...textProps}>{valueText}</Text>
            <Column background={isHighlighted ? palette.highlightedBar : palette.bar} style={[styles.bar, { height }]}>
              {secondaryValue > 0 && value > 0 && (
                <Column background={palette.bar} style={{ height: (secondaryValue / value) * height }} />
              )}
            </Column>
            <Text {...textProps}>{label}</Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // One height for Latin, Devanagari and empty text keeps the bars on one baseline.
  text: { minHeight: 18, lineHeight: 18 },
  bar: {
    width: '72%',
    maxWidth: 48,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.badge,
    borderTopRightRadius: RADII.badge,
  },
});
