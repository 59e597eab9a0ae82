import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/tokens';

interface ValueRowProps {
  label: string;
  valueText: string;
  valueColor?: ColorName;
  isEmphasized?: boolean;
}

/** A label with its figure on the right. */
export function ValueRow({ label, valueText, valueColor, isEmphasized }: ValueRowProps) {
  const variant = isEmphasized ? 'bodyLarge' : 'body';
  return (
    <Row accessible aria-label={`${label} ${valueText}`} justify="space-between" gap="md">
      <Text variant={variant} color={isEmphasized ? 'onSurface' : 'onSurfaceVariant'}>
        {label}
      </Text>
      <Text variant={variant} weight={isEmphasized ? '700' : '500'} color={valueColor} isNumeric>
        {valueText}
      </Text>
    </Row>
  );
}
