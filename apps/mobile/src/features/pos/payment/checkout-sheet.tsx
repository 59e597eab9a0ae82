import { formatRupees, planPayment, type BusinessDocument } from '@pos/domain';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { usePermission, useShop, useToday } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  BottomSheet,
  Button,
  Column,
  EmptyState,
  FittedText,
  SPACING,
  SwitchRow,
  Text,
  useIsShortScreen,
  type ButtonProps,
} from '../../../ui';
import { NewInvoiceQrOverlay } from '../../payments';
import { useCart } from '../cart/cart-provider';
import { CustomerPicker } from '../cart/customer-picker';
import { BuyerDetailsWarning } from './buyer-details-warning';
import { CashPanel } from './cash-panel';
import { CreditPanel } from './credit-panel';
import { PaymentMethodTiles } from './payment-method-tiles';
import { SplitPanel } from './split-panel';
import { useCheckout } from './use-checkout';
import { useCheckoutForm, type PaymentMethod } from './use-checkout-form';

// Every panel takes the height of the cash panel, so that the method tiles do not move.
const PANEL_STYLES = { tall: { minHeight: 358, gap: SPACING.md }, short: { minHeight: 318, gap: SPACING.sm } };

export function CheckoutSheet({
  onCompleted,
  onClose,
}: {
  onCompleted: (invoice: BusinessDocument) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation(['pos', 'payments', 'common']);
  const { upiId } = useShop();
  const canExceedCreditLimit = usePermission('exceedCreditLimit');
  const invoice = { date: useToday(), lineCount: useCart((state) => state.cart.lines.length) };
  const form = useCheckoutForm();
  const checkout = useCheckout(form, onCompleted);
  const customerPicker = useDisclosure();
  const isShortScreen = useIsShortScreen();
  const { customer, method, payablePaise, plan, upiPaise } = form;
  const balancePaise = customer?.balancePaise ?? 0;

  function selectMethod(newMethod: PaymentMethod) {
    form.setMethod(newMethod);
    checkout.clearError();
    if (newMethod === 'upi') checkout.showQrCode(planPayment(payablePaise, { upi: payablePaise }));
    if (newMethod === 'credit' && !customer) customerPicker.open();
  }

  function closeUpiOverlay() {
    checkout.hideQrCode();
    if (method === 'upi') form.setMethod('cash');
  }

  function getPrimaryAction(): ButtonProps {
    const creditPaise = form.newDuesPaise;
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
      <FittedText variant={isShortScreen ? 'headline' : 'display'}>{formatRupees(payablePaise)}</FittedText>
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
        <Column style={PANEL_STYLES[isShortScreen ? 'short' : 'tall']}>
          {method === 'cash' && <CashPanel form={form} />}
          {method === 'upi' && (
            <EmptyState icon={QrCode} title={t('payments:upi.title')} message={t('common:scanWithUpiApp')} />
          )}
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
        <NewInvoiceQrOverlay
          upiId={upiId}
          amountPaise={upiPaise}
          invoice={invoice}
          command={checkout}
          onReceived={checkout.completeSale}
          onClose={closeUpiOverlay}
        />
      )}
    </>
  );
}
