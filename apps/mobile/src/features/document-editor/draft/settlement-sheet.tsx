import { planSettlement, sumAmounts } from '@pos/database';
import { DOCUMENT_TYPE_RULES, getDraftDates, type PaymentMode } from '@pos/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useShop, useToday } from '../../../data';
import {
  AmountField,
  BottomSheet,
  Button,
  Keypad,
  QueryErrorBanner,
  Row,
  SegmentedControl,
  Skeleton,
  useKeypadFields,
} from '../../../ui';
import { getDefaultRefundMode, NewInvoiceQrOverlay, PaymentModeTiles, RefundChoice } from '../../payments';
import { SettlementSummary } from './settlement-summary';
import type { DraftEditor } from './use-draft';
import type { Finalization } from './use-finalization';

interface SettlementSheetProps {
  type: 'invoice' | 'purchase';
  editor: DraftEditor;
  finalization: Finalization;
  onClose: () => void;
}

/** Asks what is paid or refunded now, and finalizes the bill. A walk-in pays in full. */
export function SettlementSheet({ type, editor, finalization, onClose }: SettlementSheetProps) {
  const { t } = useTranslation(['documentEditor', 'payments', 'common']);
  const {
    draft,
    resolved: { party, totals },
  } = editor;
  const { upiId } = useShop();
  const invoice = { date: getDraftDates(draft, useToday()).date, lineCount: draft.lines.length };
  const planQuery = useDatabaseQuery(
    ['documents', 'settlementPlan', draft.id, draft.partyId, totals.totalPaise],
    (executor) => planSettlement(executor, draft, totals.totalPaise),
  );
  const plan = planQuery.data;
  const duePaise = plan?.duePaise ?? 0;
  const [isPaidNow, setIsPaidNow] = useState(party === null);
  const [mode, setMode] = useState<PaymentMode>('cash');
  const [refundMode, setRefundMode] = useState(getDefaultRefundMode(draft));
  const keypad = useKeypadFields({ paid: { kind: 'amount', initialValue: duePaise } }, 'paid');
  const paidPaise = isPaidNow ? keypad.getValue('paid') : 0;
  const refundablePaise = sumAmounts(plan?.refundShares ?? []);
  const offersQr = type === 'invoice' && mode === 'upi' && paidPaise > 0 && paidPaise <= duePaise && upiId !== null;

  function createSettlement(reference: string | null) {
    return { payment: paidPaise > 0 ? { mode, amountPaise: paidPaise, reference } : null, refundMode };
  }
  const finalizeBill = (reference: string | null) => finalization.run(createSettlement(reference));
  const showQrCode = () => finalization.showQrCode(createSettlement(null));

  const timingOptions = [
    { value: false, label: t('settlement.payLater') },
    { value: true, label: t('settlement.paidNow') },
  ];

  const footer = (
    <Row gap="sm" align="stretch">
      {offersQr && <Button variant="tonal" label={t('payments:showQr')} onPress={showQrCode} />}
      <Button
        flex={1}
        icon={Check}
        label={t(`settlement.confirm.${type}`)}
        isDisabled={!plan}
        isLoading={finalization.isPending}
        onPress={() => finalizeBill(null)}
      />
    </Row>
  );
  return (
    <>
      <BottomSheet
        title={t('settlement.title')}
        subtitle={party?.name ?? t('common:walkInCustomer')}
        footer={footer}
        error={finalization.error}
        onClose={onClose}
      >
        <QueryErrorBanner query={planQuery} />
        {planQuery.isPending && <Skeleton height={150} />}
        {plan && (
          <SettlementSummary
            editor={editor}
            plan={plan}
            paidPaise={paidPaise}
            refundedPaise={refundMode ? refundablePaise : 0}
          />
        )}
        {party && duePaise > 0 && (
          <SegmentedControl
            label={t('settlement.title')}
            options={timingOptions}
            value={isPaidNow}
            onChange={setIsPaidNow}
          />
        )}
        {isPaidNow && duePaise > 0 && <PaymentModeTiles value={mode} onChange={setMode} />}
        {isPaidNow && party && (
          <>
            <Row>
              <AmountField
                label={t(`payments:amountLabels.${DOCUMENT_TYPE_RULES[type].partyType}.payment`)}
                {...keypad.getFieldProps('paid')}
              />
            </Row>
            <Keypad onKeyPress={keypad.pressKey} />
          </>
        )}
        {plan?.original && (
          <RefundChoice
            bill={plan.original.document}
            amountPaise={refundablePaise}
            value={refundMode}
            onChange={setRefundMode}
          />
        )}
      </BottomSheet>
      {offersQr && finalization.isQrCodeShown && (
        <NewInvoiceQrOverlay
          upiId={upiId}
          amountPaise={paidPaise}
          invoice={invoice}
          command={finalization}
          onReceived={finalizeBill}
          onClose={finalization.hideQrCode}
        />
      )}
    </>
  );
}
