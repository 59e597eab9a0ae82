import { formatRupees, planPayment, type BusinessDocument } from '@pos/domain';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { usePermission, useShop } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  BottomSheet,
  Button,
  Column,
  EmptyState,
  FittedText,
  SwitchRow,
  Text,
  useIsShortScreen,
  type ButtonProps,
} from '../../../ui';
import { CustomerPicker } from '../cart/customer-picker';
import { BuyerDetailsWarning } from './buyer-details-warning';
import { CashPanel } from './cash-panel';
import { CreditPanel } from './credit-panel';
import { PaymentMethodTiles } from './payment-method-tiles';
import { SplitPanel } from './split-panel';
import { UpiPaymentOverlay } from './upi-payment-overlay';
import { useCheckout } from './use-checkout';
import { usePaymentForm, type PaymentMethod } from './use-payment-form';

// The height of the cash panel. Every panel takes it, so that the method tiles do not move.
const PANEL_HEIGHTS = { tall: 358, short: 326 };

export function PaymentSheet({
  onCompleted,
  onClose,
}: {
  onCompleted: (invoice: BusinessDocument) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation(['pos', 'common']);
  const { upiId } = useShop();
  const canExceedCreditLimit = usePermission('exceedCreditLimit');
  const form = usePaymentForm();
  const checkout = useCheckout(form, onCompleted);
  const customerPicker = useDisclosure();
  const panelHeight = PANEL_HEIGHTS[useIsShortScreen() ? 'short' : 'tall'];
  const { customer, method, payablePaise, plan, upiPaise } = form;
  const balancePaise = customer?.balancePaise ?? 0;

  function selectMethod(newMethod: PaymentMethod) {
    form.setMethod(newMethod);
    if (newMethod === 'upi') checkout.showQrCode(planPayment(payablePaise, { upi: payablePaise }));
    if (newMethod === 'credit' && !customer) customerPicker.open();
  }

  function closeUpiOverlay() {
    checkout.hideQrCode();
    if (method === 'upi') form.setMethod('cash');
  }

  function getPrimaryAction(): ButtonProps {
    const { creditPaise } = plan;
    const onPress = () => checkout.completeSale(null);
    if (creditPaise > 0 && !customer)
      return { icon: User, label: t('payment.chooseCustomer'), onPress: customerPicker.open };
    if (upiPaise > 0)
      return {
        icon: QrCode,
        label: t('payment.showQr', { amountPaise: upiPaise }),
        onPress: () => checkout.showQrCode(plan),
      };
    if (form.limitExcessPaise > 0 && !canExceedCreditLimit)
      return { icon: LockKeyhole, label: t('payment.allowWithPin'), onPress };
    return {
      icon: Check,
      label: creditPaise > 0 ? t('payment.completeWithCredit', { creditPaise }) : t('payment.complete'),
      onPress,
    };
  }

  const heading = (
    <>
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
        {t('payment.toPay', { customerName: customer?.name ?? t('common:walkInCustomer') })}
      </Text>
      <FittedText variant="display">{formatRupees(payablePaise)}</FittedText>
    </>
  );
  const footer = <Button {...getPrimaryAction()} isDisabled={plan.excessPaise > 0} isLoading={checkout.isPending} />;

  return (
    <>
      <BottomSheet
        title={t('payment.title')}
        heading={heading}
        footer={footer}
        error={checkout.error}
        onClose={onClose}
      >
        <BuyerDetailsWarning />
        {balancePaise !== 0 && (
          <SwitchRow
            label={t(balancePaise > 0 ? 'payment.includeOldDues' : 'payment.useAdvance', {
              amountPaise: Math.abs(balancePaise),
            })}
            value={form.includesBalance && method !== 'credit'}
            isDisabled={method === 'credit'}
            onChange={form.setIncludesBalance}
          />
        )}
        <PaymentMethodTiles value={method} onChange={selectMethod} />
        <Column gap="md" style={{ minHeight: panelHeight }}>
          {method === 'cash' && <CashPanel form={form} />}
          {method === 'card' && (
            <EmptyState
              icon={CreditCard}
              title={t('payment.cardTitle', { amountPaise: payablePaise })}
              message={t('payment.cardMessage')}
            />
          )}
          {method === 'credit' && <CreditPanel form={form} onChangeCustomer={customerPicker.open} />}
          {method === 'split' && <SplitPanel form={form} />}
        </Column>
      </BottomSheet>
      {customerPicker.isOpen && <CustomerPicker onClose={customerPicker.close} />}
      {checkout.isQrCodeShown && upiId !== null && (
        <UpiPaymentOverlay
          upiId={upiId}
          amountPaise={upiPaise}
          isSaving={checkout.isPending}
          error={checkout.error}
          onReceived={checkout.completeSale}
          onClose={closeUpiOverlay}
        />
      )}
    </>
  );
}
