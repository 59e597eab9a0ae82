import { DOCUMENT_TYPE_RULES, type BusinessDocument, type PaymentMode } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, SegmentedControl, Text } from '../../ui';
import { PaymentModeTiles } from './payment-mode-tiles';

interface RefundChoiceProps {
  bill: BusinessDocument;
  amountPaise: number;
  /** Null keeps the money as an advance. */
  value: PaymentMode | null;
  onChange: (mode: PaymentMode | null) => void;
}

/** A customer is normally refunded at the counter, while a supplier adjusts the next bill. */
export function getDefaultRefundMode(bill: Pick<BusinessDocument, 'type'>): PaymentMode | null {
  return bill.type === 'invoice' ? 'cash' : null;
}

/** Asks what happens to the money already paid for `bill`. It renders nothing when `amountPaise` is 0. */
export function RefundChoice({ bill, amountPaise, value, onChange }: RefundChoiceProps) {
  const { t } = useTranslation('payments');
  if (amountPaise === 0) return null;
  const question = t(bill.party ? 'refund.question' : 'refund.walkIn', { amountPaise });
  const options = [
    { value: true, label: t(`refund.refundNow.${DOCUMENT_TYPE_RULES[bill.type].partyType}`) },
    { value: false, label: t('refund.keepAsAdvance') },
  ];
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{question}</Text>
      {bill.party && (
        <SegmentedControl
          label={question}
          options={options}
          value={value !== null}
          onChange={(isRefunded) => onChange(isRefunded ? 'cash' : null)}
        />
      )}
      {value !== null && <PaymentModeTiles value={value} onChange={onChange} />}
    </Column>
  );
}
