import { formatItemName, getUnitLabel, isBulkLine, MILLI_PER_UNIT } from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { AmountField, Banner, BottomSheet, Button, Keypad, Row, useKeypadFields } from '../../../ui';
import { useNoteLine, type NoteLineProps } from './use-note-line';

/** Takes a line's amount or quantity. The quantity of a bulk line has two fields, such as cartons and pieces. */
export function NoteValueSheet({ onClose, ...props }: NoteLineProps & { onClose: () => void }) {
  const { t } = useTranslation(['documentEditor', 'common']);
  const language = useLanguage();
  const { maxValue, remainingText, excessText } = useNoteLine(props);
  const { line } = props.remainder;
  const kind = props.isAmount ? 'amount' : 'quantity';
  const hasBulkField = !props.isAmount && isBulkLine(line);
  const bulkMilli = hasBulkField
    ? Math.floor(props.value / line.conversionFactor / MILLI_PER_UNIT) * MILLI_PER_UNIT
    : 0;
  const keypad = useKeypadFields(
    {
      bulk: { kind, initialValue: bulkMilli },
      base: { kind, initialValue: props.value - bulkMilli * line.conversionFactor },
    },
    hasBulkField ? 'bulk' : 'base',
  );
  const value = keypad.getValue('bulk') * line.conversionFactor + keypad.getValue('base');
  const isTooLarge = value > maxValue;

  function saveValue() {
    onClose();
    props.onChange(value);
  }

  return (
    <BottomSheet
      title={formatItemName(line, language)}
      subtitle={remainingText}
      footer={<Button label={t('common:save')} isDisabled={isTooLarge} onPress={saveValue} />}
      onClose={onClose}
    >
      <Row gap="sm">
        {hasBulkField && <AmountField label={getUnitLabel(line.unit, language, 0)} {...keypad.getFieldProps('bulk')} />}
        <AmountField
          label={hasBulkField ? getUnitLabel(props.stockUnit, language, 0) : t(`note.${kind}`)}
          {...keypad.getFieldProps('base')}
        />
      </Row>
      {isTooLarge && <Banner tone="error" icon={CircleAlert} message={excessText} />}
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
