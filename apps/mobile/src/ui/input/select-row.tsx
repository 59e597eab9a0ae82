import { useDisclosure } from '../../lib/use-disclosure';
import { ListRow } from '../display/list-row';
import type { IconComponent } from '../primitives/icon';
import { OptionSheet, type Option } from '../sheets/option-sheet';
import { useHasLargeText } from '../theme/use-has-large-text';

interface SelectRowProps<Value> {
  icon: IconComponent;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row whose value is chosen in a sheet. */
export function SelectRow<Value>({ icon, title, options, value, onChange }: SelectRowProps<Value>) {
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label;
  const valueProps = useHasLargeText() ? { subtitle: label } : { valueText: label };
  return (
    <>
      <ListRow icon={icon} title={title} {...valueProps} hasChevron onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet title={title} options={options} value={value} onSelect={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
