import { Row } from '../primitives/layout';
import type { Option } from '../sheets/option-sheet';
import { RADII } from '../theme/tokens';
import { OptionTile } from './option-tile';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} background="background" style={{ borderRadius: RADII.control }}>
      {options.map((option) => (
        <OptionTile
          key={option.label}
          layout="segment"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
