import { useDisclosure } from '../../lib/use-disclosure';
import { OptionSheet, type Option } from '../sheets/option-sheet';
import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
        {...fieldProps}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
