import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ListRow } from '../display/list-row';
import { Icon, type IconComponent } from '../primitives/icon';
import { BottomSheet } from './bottom-sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Omit it when nothing is chosen yet. */
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Closes when an option is chosen. */
export function OptionSheet<Value>({ options, value, onSelect, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <BottomSheet layout="rows" {...sheetProps}>
      {options.map((option, index) => (
        <ListRow
          key={index}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isSelected={option.value === value}
          trailing={option.value === value && <Icon icon={Check} color="primary" />}
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
