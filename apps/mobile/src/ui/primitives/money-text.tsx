import { formatRupees, formatRupeesWithPaise } from '@pos/domain';
import { Text, type TextProps } from './text';

interface MoneyTextProps extends Omit<TextProps, 'children'> {
  amountPaise: number;
  /** Shows ".00" too, for amounts in a column. */
  showsPaise?: boolean;
}

export function MoneyText({ amountPaise, showsPaise, variant = 'bodyLarge', ...props }: MoneyTextProps) {
  return (
    <Text isNumeric variant={variant} {...props}>
      {showsPaise ? formatRupeesWithPaise(amountPaise) : formatRupees(amountPaise)}
    </Text>
  );
}
