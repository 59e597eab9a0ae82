import { TAX_INCLUSIVE_SETTING } from '@pos/database';
import { calculateUnitPriceAmounts, createCustomLine, MAX_NAME_LENGTH, type DraftLine } from '@pos/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useNewId, useSaveSetting, useSetting, useShop } from '../../data';
import { AmountField, BottomSheet, Button, Keypad, Row, TextField, useKeypadFields } from '../../ui';
import { GstRateControl, TaxInclusiveSwitch } from '../products';

/** Sells something that is not in the catalogue. */
export function CustomItemSheet({ onSave, onClose }: { onSave: (line: DraftLine) => void; onClose: () => void }) {
  const { t } = useTranslation(['lineItems', 'validation']);
  const lineId = useNewId();
  const chargesGst = useShop().registration === 'regular';
  const taxInclusive = useSetting(TAX_INCLUSIVE_SETTING);
  const saveTaxInclusive = useSaveSetting(TAX_INCLUSIVE_SETTING);
  const [name, setName] = useState('');
  const [gstRateBasisPoints, setGstRate] = useState(0);
  const keypad = useKeypadFields({ price: { kind: 'price' } }, 'price');
  const price = { unitPricePaise: keypad.getValue('price'), gstRateBasisPoints, taxInclusive };
  const isNameTooLong = name.length > MAX_NAME_LENGTH;

  const footer = (
    <Button
      label={t('addAmount', { totalPaise: calculateUnitPriceAmounts(price).totalPaise })}
      isDisabled={price.unitPricePaise === 0 || isNameTooLong}
      onPress={() => onSave(createCustomLine(lineId, { ...price, name: name.trim() || t('customItem') }))}
    />
  );
  return (
    <BottomSheet title={t('customItem')} hasUnsavedChanges={name !== ''} onClose={onClose} footer={footer}>
      <TextField
        label={t('customItemName')}
        value={name}
        onChangeText={setName}
        isLast
        errorMessage={isNameTooLong ? t('validation:tooLong') : undefined}
      />
      <Row>
        <AmountField
          label={t('price')}
          variant="headline"
          {...keypad.getFieldProps('price')}
          onPress={() => Keyboard.dismiss()}
        />
      </Row>
      {chargesGst && <GstRateControl value={gstRateBasisPoints} onChange={setGstRate} />}
      {chargesGst && <TaxInclusiveSwitch {...price} onChange={saveTaxInclusive} />}
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
