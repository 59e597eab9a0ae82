import { formatRupees, formatRupeesWithPaise } from '@pos/domain';
import { getMaxFontScale, Text, type TextProps } from './text';

interface MoneyTextProps extends Omit<TextProps, 'children'> {
  amountPaise: number;
  /** Shows ".00" too, for amounts in a column. */
  showsPaise?: boolean;
}

export function MoneyText({ amountPaise, showsPaise, variant = 'bodyLarge', ...props }: MoneyTextProps) {
  const text = showsPaise ? formatRupeesWithPaise(amountPaise) : formatRupees(amountPaise);
  return (
    <Text isNumeric variant={variant} maxFontSizeMultiplier={getMaxFontScale(text)} {...props}>
      {text}
    </Text>
  );
}
