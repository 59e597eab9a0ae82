import {
  calculateLineTotals,
  formatItemName,
  formatPercent,
  setLineQuantity,
  type DraftLine,
  type Product,
} from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { AmountField, Banner, BottomSheet, Button, Keypad, Row, useKeypadFields } from '../../ui';
import { DiscountTypeControl, type DiscountType } from './discount-type-control';
import { LineThumbnail } from './line-display';

interface LineEditorSheetProps {
  line: DraftLine;
  product: Product | undefined;
  onSave: (line: DraftLine) => void;
  /** Omit it for a line that is being added, which then needs a price above zero. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits the quantity, price and discount of one line. */
export function LineEditorSheet({ line, product, onSave, onRemove, onClose }: LineEditorSheetProps) {
  const { t } = useTranslation(['lineItems', 'common']);
  const canOverridePrices = usePermission('overridePrices');
  const canGiveLargeDiscounts = usePermission('giveLargeDiscounts');
  const [discountType, setDiscountType] = useState<DiscountType>(line.discountPaise > 0 ? 'amount' : 'percent');
  const keypad = useKeypadFields(
    {
      quantity: { kind: 'quantity', initialValue: line.quantityMilli },
      price: { kind: 'price', initialValue: line.unitPricePaise },
      percent: { kind: 'percent', initialValue: line.discountBasisPoints },
      amount: { kind: 'amount', initialValue: line.discountPaise },
    },
    line.unitPricePaise === 0 ? 'price' : 'quantity',
  );

  const quantityMilli = keypad.getValue('quantity');
  const unitPricePaise = keypad.getValue('price');
  const keepsAmount = quantityMilli === line.quantityMilli && unitPricePaise === line.unitPricePaise;
  const editedLine = {
    ...(keepsAmount ? line : setLineQuantity(line, quantityMilli)),
    unitPricePaise,
    discountBasisPoints: discountType === 'percent' ? keypad.getValue('percent') : 0,
    discountPaise: discountType === 'amount' ? keypad.getValue('amount') : 0,
  };
  const { grossPaise, totalPaise } = calculateLineTotals(editedLine, true);
  const isDiscountTooLarge = editedLine.discountPaise > grossPaise;
  const isIncomplete = quantityMilli === 0 || (unitPricePaise === 0 && !onRemove);
  const mayNeedApproval = line.listPricePaise !== null && !(canOverridePrices && canGiveLargeDiscounts);
  const rateText = formatPercent(line.gstRateBasisPoints);

  function selectDiscountType(type: DiscountType) {
    setDiscountType(type);
    keypad.selectField(type);
  }

  const footer = (
    <Row gap="sm">
      {onRemove && <Button variant="destructiveTonal" icon={Trash} label={t('common:remove')} onPress={onRemove} />}
      <Button
        flex={1}
        label={t(onRemove ? 'saveLine' : 'addAmount', { totalPaise })}
        isDisabled={isIncomplete || isDiscountTooLarge}
        onPress={() => onSave(editedLine)}
      />
    </Row>
  );
  return (
    <BottomSheet
      title={formatItemName(line, useLanguage())}
      subtitle={
        line.gstRateBasisPoints > 0 ? t(line.taxInclusive ? 'gstIncluded' : 'gstExtra', { rateText }) : undefined
      }
      leading={<LineThumbnail line={line} product={product} />}
      onClose={onClose}
      footer={footer}
    >
      <Row gap="sm">
        <AmountField label={t('quantity')} {...keypad.getFieldProps('quantity')} />
        <AmountField label={t('price')} {...keypad.getFieldProps('price')} />
        <AmountField label={t('discount')} {...keypad.getFieldProps(discountType)} />
      </Row>
      <DiscountTypeControl value={discountType} onChange={selectDiscountType} />
      {isDiscountTooLarge && (
        <Banner tone="error" icon={CircleAlert} message={t('discountTooLarge', { maxPaise: grossPaise })} />
      )}
      {mayNeedApproval && !isDiscountTooLarge && (
        <Banner tone="neutral" icon={LockKeyhole} message={t('needsApproval')} />
      )}
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
