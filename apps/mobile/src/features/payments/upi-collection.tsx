import { UpiQrOverlay } from './upi-qr-overlay';
import { usePaymentForm, type PaymentForm, type PaymentTarget } from './use-payment-form';

// Some UPI apps refuse a note that is not ASCII, so it is not translated.
const LUMP_SUM_NOTE = 'Dues';

interface UpiCollectionProps {
  upiId: string;
  target: PaymentTarget;
  onClose: () => void;
}

/** Shows a QR code for the amount of `form`, and saves `form` once the user confirms the payment. */
export function CollectionQrOverlay({ upiId, target, form, onClose }: UpiCollectionProps & { form: PaymentForm }) {
  return (
    <UpiQrOverlay
      subtitle={target.bill?.number ?? target.party?.name}
      request={{ upiId, amountPaise: form.amountPaise, note: target.bill?.number ?? LUMP_SUM_NOTE }}
      command={form.command}
      onReceived={form.savePayment}
      onClose={onClose}
    />
  );
}

/** Collects everything that is due. */
export function UpiCollection(props: UpiCollectionProps) {
  const form = usePaymentForm('payment', props.target, 'upi', props.onClose);
  return <CollectionQrOverlay {...props} form={form} />;
}
