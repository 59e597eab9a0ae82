import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../data';
import { ActionBar, AppBar, Banner, Button, Column, Overlay, Screen, ScrollContent, UpiQrCard } from '../../ui';
import { usePaymentForm, type PaymentForm, type PaymentTarget } from './use-payment-form';

// Some UPI apps refuse a note that is not ASCII, so it is not translated.
const LUMP_SUM_NOTE = 'Dues';

interface UpiCollectionProps {
  upiId: string;
  target: PaymentTarget;
  onClose: () => void;
}

export function UpiQrOverlay({ upiId, target, form, onClose }: UpiCollectionProps & { form: PaymentForm }) {
  const { t } = useTranslation('payments');
  const shop = useShop();
  const footer = (
    <ActionBar isStacked error={form.error}>
      <Banner tone="neutral" icon={Info} message={t('qrCheck')} />
      <Button icon={Check} {...form.saveButton} />
    </ActionBar>
  );
  return (
    <Overlay label={t('showQr')} onClose={onClose}>
      <Screen
        header={
          <AppBar title={t('showQr')} subtitle={target.bill?.number ?? target.party?.name} onNavigate={onClose} />
        }
        headerColor="header"
        background="header"
        footer={footer}
      >
        <ScrollContent>
          <Column justify="center" style={{ flexGrow: 1 }}>
            <UpiQrCard
              upiId={upiId}
              payeeName={shop.name}
              amountPaise={form.amountPaise}
              note={target.bill?.number ?? LUMP_SUM_NOTE}
            />
          </Column>
        </ScrollContent>
      </Screen>
    </Overlay>
  );
}

/** Shows a QR code for everything that is due, and records the payment once the user confirms it. */
export function UpiCollection(props: UpiCollectionProps) {
  const form = usePaymentForm('payment', props.target, 'upi', props.onClose);
  return <UpiQrOverlay {...props} form={form} />;
}
