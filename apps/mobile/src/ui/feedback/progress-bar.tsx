import { Column } from '../primitives/layout';
import { RADII, type ColorName } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      background="outlineVariant"
      style={{ borderRadius: RADII.full }}
    >
      <Column background={color} style={{ width: `${percent}%`, height: 8, borderRadius: RADII.full }} />
    </Column>
  );
}
