import {
  calculateLineTotals,
  formatItemName,
  formatPercent,
  isBulkLine,
  type DraftLine,
  type Product,
} from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import { AmountField, Banner, BottomSheet, Button, Keypad, Row } from '../../ui';
import { DiscountTypeControl } from './discount-type-control';
import { LineThumbnail } from './line-display';
import { TaxFields } from './tax-fields';
import { UnitControl } from './unit-control';
import { useLineEditor } from './use-line-editor';

interface LineEditorSheetProps {
  line: DraftLine;
  product: Product | undefined;
  /** For a line whose price and GST do not come from the catalogue. Adds the GST fields. */
  hasOwnTerms?: boolean;
  onSave: (line: DraftLine) => void;
  /** Omit it for a line that is being added, which then needs a price above zero. */
  onRemove?: () => void;
  onClose: () => void;
  /** Drawn above the keypad. */
  children?: ReactNode;
}

/** Edits the unit, quantity, price and discount of one line. */
export function LineEditorSheet({
  line,
  product,
  hasOwnTerms = false,
  onSave,
  onRemove,
  onClose,
  children,
}: LineEditorSheetProps) {
  const { t } = useTranslation(['lineItems', 'common', 'products']);
  const canOverridePrices = usePermission('overridePrices');
  const canGiveLargeDiscounts = usePermission('giveLargeDiscounts');
  const { editedLine, keypad, discountType, ...editor } = useLineEditor(line, product, hasOwnTerms);
  const { gstRateBasisPoints, taxInclusive } = editedLine;
  const { grossPaise, totalPaise } = calculateLineTotals(editedLine, true);
  const isDiscountTooLarge = editedLine.discountPaise > grossPaise;
  const isIncomplete = editedLine.quantityMilli === 0 || (editedLine.unitPricePaise === 0 && !onRemove);
  const hasListPrice = !hasOwnTerms && line.listPricePaise !== null;
  const mayNeedApproval = hasListPrice && !(canOverridePrices && canGiveLargeDiscounts);
  // With the GST fields too, the keypad would not fit a small phone.
  const showsDiscountType = !hasOwnTerms || keypad.activeField === discountType;
  const rateText = formatPercent(gstRateBasisPoints);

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
      subtitle={gstRateBasisPoints > 0 ? t(taxInclusive ? 'gstIncluded' : 'gstExtra', { rateText }) : undefined}
      leading={<LineThumbnail line={line} product={product} />}
      onClose={onClose}
      footer={footer}
    >
      {product && <UnitControl product={product} isBulk={isBulkLine(editedLine)} onChange={editor.selectUnit} />}
      <Row gap="sm">
        <AmountField label={t('quantity')} {...keypad.getFieldProps('quantity')} />
        <AmountField
          label={t('price')}
          isLocked={hasListPrice && !canOverridePrices}
          {...keypad.getFieldProps('price')}
        />
        <AmountField label={t('discount')} {...keypad.getFieldProps(discountType)} />
      </Row>
      {showsDiscountType && <DiscountTypeControl value={discountType} onChange={editor.selectDiscountType} />}
      {hasOwnTerms && <TaxFields terms={editedLine} onChange={editor.changeTax} />}
      {children}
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
