import type { BusinessDocument } from '@pos/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { useCart } from '../cart/cart-provider';
import { CheckoutSheet } from './checkout-sheet';

/**
 * Returns the Pay button and its sheet. Render the sheet even for an empty cart: the sale empties the cart first.
 * `receiptNavigation` says whether the receipt opens above the current screen or in its position.
 */
export function usePayment(receiptNavigation: 'push' | 'replace') {
  const { t } = useTranslation('pos');
  const totalPaise = useCart((state) => state.totals.totalPaise);
  const guardLicense = useLicenseGuard();
  const { isOpen, open, close } = useDisclosure();

  function showReceipt(invoice: BusinessDocument) {
    close();
    router[receiptNavigation](`/sale/${invoice.id}`);
  }

  return {
    payButton: <Button flex={1} label={t('pay', { totalPaise })} onPress={() => guardLicense(open)} />,
    checkoutSheet: isOpen && <CheckoutSheet onCompleted={showReceipt} onClose={close} />,
  };
}
