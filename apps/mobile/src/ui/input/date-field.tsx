import { formatDate, type BusinessDate } from '@pos/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet } from '../sheets/bottom-sheet';
import { Calendar } from './calendar';
import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';

export interface DateFieldProps extends FieldProps {
  value: BusinessDate;
  onChange: (date: BusinessDate) => void;
  minDate?: BusinessDate;
  maxDate?: BusinessDate;
}

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const sheet = useDisclosure();

  function handleSelect(date: BusinessDate) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <PickerField
        valueText={formatDate(value, useLanguage())}
        // Half of a small phone's width does not hold both the date and the icon.
        icon={fieldProps.flex === undefined ? CalendarIcon : null}
        onPress={sheet.open}
        {...fieldProps}
      />
      {sheet.isOpen && (
        <BottomSheet title={fieldProps.label} onClose={sheet.close}>
          <Calendar
            selection={{ startDate: value, endDate: value }}
            minDate={minDate}
            maxDate={maxDate}
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </>
  );
}
