import { createEmptyCart } from '@pos/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../data';
import { navigateBack } from '../../../lib/navigate-back';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ActionBar, AppBar, Button, ConfirmationSheet, EmptyState, Screen, useSnackbar } from '../../../ui';
import { usePayment } from '../payment/use-payment';
import { CartContents } from './cart-contents';
import { useCart, useCartStore } from './cart-provider';
import { useCartActions } from './use-cart-actions';

export function CartScreen() {
  const { t } = useTranslation(['pos', 'common']);
  const { showSuccess } = useSnackbar();
  const { changeCart } = useCartActions();
  const { payButton, checkoutSheet } = usePayment('replace');
  const lineCount = useCart((state) => state.cart.lines.length);
  const clearConfirmation = useDisclosure();
  const suspension = useAction(useCartStore().suspendCart, {
    onSuccess() {
      showSuccess(t('held.saved'));
      navigateBack();
    },
  });

  function clearCart() {
    clearConfirmation.close();
    changeCart((cart) => createEmptyCart(cart.id));
    navigateBack();
  }

  const hasLines = lineCount > 0;
  const header = (
    <AppBar
      title={t('cart.title')}
      subtitle={t('common:itemCount', { count: lineCount })}
      trailing={hasLines && <Button variant="text" label={t('cart.clear')} onPress={clearConfirmation.open} />}
    />
  );
  const footer = (
    <ActionBar>
      {hasLines && (
        <Button
          variant="tonal"
          icon={CirclePause}
          label={t('held.hold')}
          isLoading={suspension.isPending}
          onPress={suspension.run}
        />
      )}
      {hasLines ? payButton : <Button flex={1} icon={Plus} label={t('cart.addItem')} onPress={navigateBack} />}
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer} background="background">
      {hasLines ? (
        <CartContents />
      ) : (
        <EmptyState icon={ShoppingBasket} title={t('cart.emptyTitle')} message={t('cart.emptyMessage')} />
      )}
      {checkoutSheet}
      {clearConfirmation.isOpen && (
        <ConfirmationSheet
          icon={Trash}
          title={t('cart.clearTitle')}
          message={t('cart.clearMessage', { count: lineCount })}
          confirmLabel={t('cart.clearConfirm')}
          cancelLabel={t('cart.keep')}
          onConfirm={clearCart}
          onClose={clearConfirmation.close}
        />
      )}
    </Screen>
  );
}
