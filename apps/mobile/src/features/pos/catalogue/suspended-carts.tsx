import { deleteSuspendedCart, listSuspendedCarts, resolveCart, type Executor } from '@pos/database';
import { formatTime, type Cart } from '@pos/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useDatabaseQuery, useDeviceContext } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  BottomSheet,
  Button,
  Column,
  ConfirmationSheet,
  IconButton,
  ListRow,
  MoneyText,
  QueryContent,
  Row,
  SkeletonList,
  SPACING,
} from '../../../ui';
import { useCart, useCartStore } from '../cart/cart-provider';

async function listResolvedCarts(executor: Executor) {
  const suspendedCarts = await listSuspendedCarts(executor);
  return Promise.all(
    suspendedCarts.map(async ({ cart, suspendedAt }) => ({ ...(await resolveCart(executor, cart)), suspendedAt })),
  );
}

function SuspendedCartsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['pos', 'common']);
  const deviceContext = useDeviceContext();
  const hasActiveLines = useCart((state) => state.cart.lines.length > 0);
  const query = useDatabaseQuery(['suspendedCarts', 'resolved'], listResolvedCarts);
  const [cartToDelete, setCartToDelete] = useState<Cart | null>(null);
  const resume = useAction(useCartStore().resumeCart, { onSuccess: onClose });
  const deletion = useAction((cartId: string) => deleteSuspendedCart(deviceContext, cartId), { onSuccess: onClose });

  if (cartToDelete) {
    return (
      <ConfirmationSheet
        icon={Trash}
        title={t('held.deleteTitle')}
        message={t('cart.clearMessage', { count: cartToDelete.lines.length })}
        confirmLabel={t('held.delete')}
        cancelLabel={t('cart.keep')}
        onConfirm={() => deletion.run(cartToDelete.id)}
        onClose={() => setCartToDelete(null)}
      />
    );
  }
  return (
    <BottomSheet
      layout="rows"
      title={t('held.title')}
      subtitle={t(hasActiveLines ? 'held.swapHint' : 'held.hint')}
      onClose={onClose}
    >
      <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(carts) =>
          carts.map(({ cart, customer, totals, suspendedAt }) => (
            <Row key={cart.id} style={{ paddingRight: SPACING.xs }}>
              <Column flex={1}>
                <ListRow
                  title={customer?.name ?? t('common:walkInCustomer')}
                  subtitle={`${formatTime(suspendedAt)} · ${cart.lines.map((line) => line.name).join(', ')}`}
                  trailing={<MoneyText amountPaise={totals.totalPaise} />}
                  onPress={() => resume.run(cart.id)}
                />
              </Column>
              <IconButton
                icon={Trash}
                size={20}
                color="onSurfaceVariant"
                label={t('held.delete')}
                onPress={() => setCartToDelete(cart)}
              />
            </Row>
          ))
        }
      </QueryContent>
    </BottomSheet>
  );
}

/** Renders nothing while no cart is suspended. */
export function SuspendedCartsButton() {
  const { t } = useTranslation('pos');
  const cartCount = useDatabaseQuery(['suspendedCarts', 'list'], listSuspendedCarts).data?.length ?? 0;
  const sheet = useDisclosure();
  return (
    <>
      {cartCount > 0 && (
        <Button variant="header" isCompact label={t('held.count', { cartCount })} onPress={sheet.open} />
      )}
      {sheet.isOpen && <SuspendedCartsSheet onClose={sheet.close} />}
    </>
  );
}
