import { convertToLatinDigits, formatCount, formatItemName } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Button, Column, QuantityStepper, Row, Text, TextField } from '../../ui';
import { ItemName } from '../products';
import { MAX_LABEL_COUNT, type LabelItem } from './use-label-selection';

interface LabelItemProps {
  item: LabelItem;
  onChangeCount: (copyCount: number) => void;
}

function CopyCountSheet({ item, onChangeCount, onClose }: LabelItemProps & { onClose: () => void }) {
  const { t } = useTranslation(['barcodeLabels', 'common']);
  const language = useLanguage();
  const [text, setText] = useState('');
  const copyCount = text === '' ? item.copyCount : Number(convertToLatinDigits(text));
  const isValid = Number.isInteger(copyCount) && copyCount >= 1 && copyCount <= MAX_LABEL_COUNT;

  function saveCount() {
    if (!isValid) return;
    onChangeCount(copyCount);
    onClose();
  }

  return (
    <BottomSheet
      title={formatItemName(item.product, language)}
      footer={<Button label={t('common:done')} isDisabled={!isValid} onPress={saveCount} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        kind="digits"
        label={t('copyCount')}
        placeholder={String(item.copyCount)}
        value={text}
        errorMessage={isValid ? undefined : t('copyCountRange', { maxCount: MAX_LABEL_COUNT })}
        onChangeText={setText}
        onSubmit={saveCount}
      />
    </BottomSheet>
  );
}

export function LabelItemRow({ item, onChangeCount }: LabelItemProps) {
  const { t } = useTranslation('barcodeLabels');
  const countSheet = useDisclosure();
  const { product, copyCount, isTooLong } = item;
  const stepper = (
    <QuantityStepper
      itemName={product.name}
      quantityText={formatCount(copyCount)}
      isAtMinimum={copyCount === 1}
      onStep={(direction) => onChangeCount(copyCount + direction)}
      onPressQuantity={countSheet.open}
    />
  );
  return (
    <>
      <Row gap="xs" paddingX="md" paddingY="sm">
        <Column flex={1} gap="xxs">
          <ItemName item={product} />
          <Text
            variant="bodySmall"
            maxFontSizeMultiplier={1}
            color={isTooLong || !product.barcode ? 'warning' : 'onSurfaceVariant'}
          >
            {isTooLong ? t('barcodeTooLong') : (product.barcode ?? t('noBarcode'))}
          </Text>
        </Column>
        {stepper}
      </Row>
      {countSheet.isOpen && <CopyCountSheet item={item} onChangeCount={onChangeCount} onClose={countSheet.close} />}
    </>
  );
}
