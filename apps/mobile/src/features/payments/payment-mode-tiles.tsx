import { PAYMENT_MODES, type PaymentMode } from '@pos/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { OptionTile, Row, type IconComponent } from '../../ui';

export const PAYMENT_MODE_ICONS: Record<PaymentMode, IconComponent> = {
  cash: Banknote,
  upi: QrCode,
  card: CreditCard,
  bank: Landmark,
};

export function PaymentModeTiles({ value, onChange }: { value: PaymentMode; onChange: (mode: PaymentMode) => void }) {
  const { t } = useTranslation(['payments', 'labels']);
  return (
    <Row role="radiogroup" aria-label={t('mode')} gap="sm">
      {PAYMENT_MODES.map((mode) => (
        <OptionTile
          key={mode}
          layout="stacked"
          label={t(`labels:paymentModes.${mode}`)}
          icon={PAYMENT_MODE_ICONS[mode]}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </Row>
  );
}
