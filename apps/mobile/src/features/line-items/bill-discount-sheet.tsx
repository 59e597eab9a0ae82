import {
  calculateDraftTotals,
  formatRupees,
  hasLargeDiscount,
  sumLineTotals,
  type BillDiscount,
  type PricedDraft,
} from '@pos/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../data';
import { AmountField, AmountResult, Banner, BottomSheet, Button, Keypad, Row, useKeypadFields } from '../../ui';
import { DiscountTypeControl } from './discount-type-control';

interface BillDiscountSheetProps {
  draft: PricedDraft;
  isIntraState: boolean;
  onSave: (billDiscount: BillDiscount | null) => void;
  onClose: () => void;
}

export function BillDiscountSheet({ draft, isIntraState, onSave, onClose }: BillDiscountSheetProps) {
  const { t } = useTranslation(['lineItems', 'common']);
  const canGiveLargeDiscounts = usePermission('giveLargeDiscounts');
  const savedDiscount = draft.billDiscount;
  const keypad = useKeypadFields(
    {
      percent: { kind: 'percent', initialValue: savedDiscount?.type === 'percent' ? savedDiscount.basisPoints : 0 },
      amount: { kind: 'amount', initialValue: savedDiscount?.type === 'amount' ? savedDiscount.amountPaise : 0 },
    },
    savedDiscount?.type ?? 'amount',
  );
  const type = keypad.activeField;
  const value = keypad.getValue(type);
  const billDiscount: BillDiscount = type === 'percent' ? { type, basisPoints: value } : { type, amountPaise: value };
  const editedDraft = { lines: draft.lines, billDiscount };
  const maxPaise = sumLineTotals(draft.lines, isIntraState);
  const isTooLarge = type === 'amount' && value > maxPaise;
  const needsApproval = !isTooLarge && !canGiveLargeDiscounts && hasLargeDiscount(editedDraft, isIntraState);

  const footer = (
    <Row gap="sm">
      {savedDiscount && <Button variant="destructiveTonal" label={t('common:remove')} onPress={() => onSave(null)} />}
      <Button
        flex={1}
        label={t('applyDiscount')}
        isDisabled={isTooLarge}
        onPress={() => onSave(value === 0 ? null : billDiscount)}
      />
    </Row>
  );
  return (
    <BottomSheet title={t('billDiscount')} onClose={onClose} footer={footer}>
      <DiscountTypeControl value={type} onChange={keypad.selectField} />
      <Row gap="sm">
        <AmountField label={t('discount')} {...keypad.getFieldProps(type)} />
        <AmountResult
          label={t('newTotal')}
          tone="neutral"
          text={formatRupees(calculateDraftTotals(editedDraft, isIntraState).totalPaise)}
        />
      </Row>
      {isTooLarge && <Banner tone="error" icon={CircleAlert} message={t('discountTooLarge', { maxPaise })} />}
      {needsApproval && <Banner tone="neutral" icon={LockKeyhole} message={t('needsApproval')} />}
      <Keypad onKeyPress={keypad.pressKey} />
    </BottomSheet>
  );
}
