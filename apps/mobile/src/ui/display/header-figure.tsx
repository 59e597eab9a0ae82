import { Skeleton } from '../feedback/skeleton';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { TYPOGRAPHY } from '../theme/tokens';

export interface HeaderFigureProps {
  label: string;
  /** Undefined while it loads. */
  valueText: string | undefined;
  variant?: 'bodyLarge' | 'titleLarge';
}

/** A labelled figure on the `header` colour. */
export function HeaderFigure({ label, valueText, variant = 'bodyLarge' }: HeaderFigureProps) {
  return (
    <Column accessible aria-label={`${label} ${valueText ?? ''}`}>
      <Text variant="caption" color="onHeaderVariant">
        {label}
      </Text>
      {valueText === undefined ? (
        <Skeleton width={56} height={TYPOGRAPHY[variant].lineHeight} color="headerVariant" />
      ) : (
        <Text variant={variant} weight="700" color="onHeader">
          {valueText}
        </Text>
      )}
    </Column>
  );
}
