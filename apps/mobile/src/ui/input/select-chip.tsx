import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDisclosure } from '../../lib/use-disclosure';
import { OptionSheet, type Option } from '../sheets/option-sheet';
import { Chip } from './chip';

interface SelectChipProps<Value> {
  /** Shown while `value` is null, which means that the filter is off. */
  label: string;
  options: readonly Option<Value | null>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function SelectChip<Value>({ label, options, value, onChange }: SelectChipProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = value === null ? undefined : options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet title={label} options={options} value={value} onSelect={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
