import { formatDate, type BusinessDate } from '@pos/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet } from '../sheets/bottom-sheet';
import { useIsNarrowScreen } from '../theme/use-is-narrow-screen';
import { Calendar } from './calendar';
import type { FieldProps } from './field-frame';
import { PickerField } from './picker-field';

export interface DateFieldProps extends FieldProps {
  value: BusinessDate;
  /** Follows the date, such as "in 7 days". */
  valueSuffix?: string;
  onChange: (date: BusinessDate) => void;
  minDate?: BusinessDate;
  maxDate?: BusinessDate;
}

export function DateField({ value, valueSuffix, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const sheet = useDisclosure();
  // Half of a narrow screen does not hold both the date and the icon.
  const hidesIcon = useIsNarrowScreen() && fieldProps.flex !== undefined;

  function handleSelect(date: BusinessDate) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <PickerField
        valueText={[formatDate(value, useLanguage()), valueSuffix].filter(Boolean).join(' · ')}
        icon={hidesIcon ? null : CalendarIcon}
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
