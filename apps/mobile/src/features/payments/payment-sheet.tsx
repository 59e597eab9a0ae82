import { getPaymentDirection, type PaymentKind } from '@pos/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { Banner, BottomSheet, Button, Keypad, Row, SPACING } from '../../ui';
import { AmountFields, DetailFields } from './payment-fields';
import { PaymentModeTiles } from './payment-mode-tiles';
import { CollectionQrOverlay } from './upi-collection';
import { usePaymentForm, type PaymentTarget } from './use-payment-form';

/** Records a payment, refund, write-off or amount-only charge, and then closes. */
export function PaymentSheet({
  kind,
  target,
  onClose,
}: {
  kind: PaymentKind;
  target: PaymentTarget;
  onClose: () => void;
}) {
  const { t } = useTranslation(['payments', 'common']);
  const { upiId } = useShop();
  const form = usePaymentForm(kind, target, 'cash', onClose);
  const { isDirty } = useFormState({ control: form.control });
  const qrOverlay = useDisclosure();
  const { partyType, duePaise } = target;
  const writtenOffPaise = kind === 'refund' ? -duePaise - form.fullPaise : 0;
  const name = target.party?.name ?? t('common:walkInCustomer');
  const dueText = duePaise > 0 ? t(`owes.${partyType}`, { name, duePaise }) : name;
  const offersQr = upiId !== null && form.mode === 'upi' && kind === 'payment' && partyType === 'customer';

  const direction = form.mode === null ? 'none' : getPaymentDirection(kind, partyType);
  const saveButton = (
    <Button
      icon={Check}
      label={t(`saveLabels.${direction}`, { amountPaise: form.amountPaise })}
      isDisabled={form.amountPaise === 0}
      isLoading={form.command.isPending}
      onPress={() => form.savePayment(null)}
    />
  );

  return (
    <>
      <BottomSheet
        title={t(`titles.${partyType}.${kind}`)}
        subtitle={target.bill ? `${dueText} · ${target.bill.number}` : dueText}
        footer={saveButton}
        error={form.command.error}
        hasUnsavedChanges={isDirty || form.amountPaise !== form.fullPaise}
        onClose={onClose}
      >
        {writtenOffPaise > 0 && (
          <Banner tone="neutral" icon={Info} message={t('refund.writtenOff', { writtenOffPaise })} />
        )}
        {form.mode !== null && <PaymentModeTiles value={form.mode} onChange={form.setMode} />}
        <AmountFields kind={kind} target={target} form={form} />
        {form.detailFields.isOpen ? (
          <DetailFields kind={kind} form={form} />
        ) : (
          <Keypad onKeyPress={form.keypad.pressKey} />
        )}
        <Row justify="space-between" style={{ marginTop: -SPACING.sm }}>
          {!form.detailFields.isOpen && (
            <Button variant="text" icon={CalendarIcon} label={t('showDetails')} onPress={form.detailFields.open} />
          )}
          {offersQr && (
            <Button
              variant="text"
              icon={QrCode}
              label={t('showQr')}
              isDisabled={form.amountPaise === 0}
              onPress={qrOverlay.open}
            />
          )}
        </Row>
      </BottomSheet>
      {offersQr && qrOverlay.isOpen && (
        <CollectionQrOverlay upiId={upiId} target={target} form={form} onClose={qrOverlay.close} />
      )}
    </>
  );
}
