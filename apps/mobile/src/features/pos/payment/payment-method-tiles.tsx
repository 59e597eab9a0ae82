import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { OptionTile, Row, type Option } from '../../../ui';
import type { PaymentMethod } from './use-checkout-form';

export function PaymentMethodTiles({
  value,
  onChange,
}: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  const { t } = useTranslation(['pos', 'labels']);
  const hasUpiId = useShop().upiId !== null;
  const options: Option<PaymentMethod>[] = [
    { value: 'cash', label: t('labels:paymentModes.cash'), icon: Banknote },
    { value: 'upi', label: t('labels:paymentModes.upi'), icon: QrCode },
    { value: 'card', label: t('labels:paymentModes.card'), icon: CreditCard },
    { value: 'credit', label: t('payment.credit'), icon: NotebookText },
    { value: 'split', label: t('payment.split'), icon: Split },
  ];
  return (
    <Row role="radiogroup" style={{ gap: 6 }}>
      {options
        .filter((option) => option.value !== 'upi' || hasUpiId)
        .map((option) => (
          <OptionTile
            key={option.value}
            layout="stacked"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
    </Row>
  );
}
