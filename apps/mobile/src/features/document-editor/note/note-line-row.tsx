import {
  formatItemName,
  formatQuantity,
  formatQuantityWithUnit,
  formatRupees,
  getQuantityStep,
  type LineRemainder,
} from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  AmountField,
  Banner,
  BottomSheet,
  Button,
  Column,
  Keypad,
  QuantityStepper,
  Row,
  Text,
  useKeypadFields,
  useSnackbar,
} from '../../../ui';
import { ItemName } from '../../products';

interface NoteLineProps {
  remainder: LineRemainder;
  /** Whether `value` is in paise, and not a quantity. */
  isAmount: boolean;
  value: number;
  onChange: (value: number) => void;
}

/** Returns the largest value of the line, with the words for it and for a value above it. */
function useLineLimit({ remainder: { line, quantityMilli, totalPaise }, isAmount }: NoteLineProps) {
  const { t } = useTranslation(['documentEditor', 'errors']);
  const quantityText = formatQuantityWithUnit(quantityMilli, line.unit, useLanguage());
  const itemName = line.name;
  return {
    maxValue: isAmount ? totalPaise : quantityMilli,
    remainingText: t('note.remaining', { valueText: isAmount ? formatRupees(totalPaise) : quantityText }),
    excessText: isAmount
      ? t('errors:creditExceedsAmount', { itemName, remainingPaise: totalPaise })
      : t('errors:returnExceedsQuantity', { itemName, remainingMilli: quantityMilli }),
  };
}

function NoteValueSheet({ onClose, ...props }: NoteLineProps & { onClose: () => void }) {
  const { t } = useTranslation(['documentEditor', 'common']);
  const { maxValue, remainingText, excessText } = useLineLimit(props);
  const kind = props.isAmount ? 'amount' : 'quantity';
  const keypad = useKeypadFields({ value: { kind, initialValue: props.value } }, 'value');
  const isTooLarge = keypad.getValue('value') > maxValue;

  function saveValue() {
    onClose();
    props.onChange(keypad.getValue('value'));
  }

  return (
    <BottomSheet
      title={formatItemName(props.remainder.line, useLanguage())}
      subtitle={remainingText}
      footer={<Button label={t('common:save')} isDisabled={isTooLarge} onPress={saveValue} />}
      onClose={onClose}
    >
      <Row>
        <AmountField label={t(`note.${kind}`)} {...keypad.getFieldProps('value')} />
      </Row>
      {isTooLarge && <Banner tone="error" icon={CircleAlert} message={excessText} />}
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}

export function NoteLineRow(props: NoteLineProps) {
  const { t } = useTranslation('documentEditor');
  const { showFailure } = useSnackbar();
  const sheet = useDisclosure();
  const { maxValue, remainingText, excessText } = useLineLimit(props);
  const {
    remainder: { line },
    isAmount,
    value,
    onChange,
  } = props;

  function stepQuantity(direction: -1 | 1) {
    if (direction > 0 && value === maxValue) showFailure(excessText);
    else onChange(Math.max(0, Math.min(maxValue, value + direction * getQuantityStep(line))));
  }

  const control = isAmount ? (
    <Button variant="tonal" isCompact icon={Pencil} label={formatRupees(value)} onPress={sheet.open} />
  ) : (
    <QuantityStepper
      itemName={line.name}
      quantityText={formatQuantity(value)}
      isAtMinimum={false}
      onStep={stepQuantity}
      onPressQuantity={sheet.open}
    />
  );
  return (
    <Row gap="sm" paddingX="md" paddingY="sm">
      <Column flex={1} gap="xxs">
        <ItemName item={line} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {maxValue > 0 ? remainingText : t('note.nothingRemaining')}
        </Text>
      </Column>
      {maxValue > 0 && control}
      {sheet.isOpen && <NoteValueSheet {...props} onClose={sheet.close} />}
    </Row>
  );
}
