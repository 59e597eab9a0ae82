import { formatQuantity, getQuantityStep, isBulkLine } from '@pos/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button, Column, QuantityStepper, Row, Text, useSnackbar } from '../../../ui';
import { ItemName } from '../../products';
import { NoteValueSheet } from './note-value-sheet';
import { useNoteLine, type NoteLineProps } from './use-note-line';

export function NoteLineRow(props: NoteLineProps) {
  const { t } = useTranslation('documentEditor');
  const { showFailure } = useSnackbar();
  const sheet = useDisclosure();
  const { maxValue, valueText, remainingText, excessText } = useNoteLine(props);
  const { isAmount, value, onChange } = props;
  const { line } = props.remainder;

  function stepQuantity(direction: -1 | 1) {
    if (direction > 0 && value === maxValue) showFailure(excessText);
    else onChange(Math.max(0, Math.min(maxValue, value + direction * getQuantityStep(line))));
  }

  const control =
    isAmount || isBulkLine(line) ? (
      <Button variant="tonal" isCompact icon={Pencil} label={valueText} onPress={sheet.open} />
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
    <Row justify="flex-end" gap="sm" paddingX="md" paddingY="sm" style={{ flexWrap: 'wrap' }}>
      <Column flex={1} gap="xxs" style={{ minWidth: '40%' }}>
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
