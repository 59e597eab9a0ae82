import { getStockQuantity, sumBy, type DraftLine, type StockedProduct } from '@pos/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { navigateBack } from '../../../lib/navigate-back';
import { ActionBar, Button, useHasOpenOverlay } from '../../../ui';
import { ScannerView, ScanStatus, useCodeLookup } from '../../scanning';
import { CartLines } from '../cart/cart-lines';
import { useCart } from '../cart/cart-provider';
import { useCartActions } from '../cart/use-cart-actions';
import { usePayment } from '../payment/use-payment';

/** Returns the newest line first, except that the lines of `productId` come before all. */
function orderLines(lines: DraftLine[], productId: string | undefined): DraftLine[] {
  const newestFirst = [...lines].reverse();
  return [
    ...newestFirst.filter((line) => line.productId === productId),
    ...newestFirst.filter((line) => line.productId !== productId),
  ];
}

/** Adds each scanned product to the cart, which runs below the camera. */
export function ScanScreen() {
  const { t } = useTranslation(['scanning', 'pos']);
  const cart = useCart((state) => state.cart);
  const { addProduct } = useCartActions();
  const hasOpenOverlay = useHasOpenOverlay();
  const { payButton, checkoutSheet } = usePayment('replace');
  const [lastScan, setLastScan] = useState<{ productId?: string; unknownCode?: string } | null>(null);
  const [initialLines] = useState(cart.lines);

  function handleProduct(product: StockedProduct) {
    setLastScan({ productId: product.id });
    addProduct(product);
  }

  function createProduct(barcode: string) {
    setLastScan({ unknownCode: barcode });
    router.navigate({ pathname: '/cart/new-product', params: { barcode } });
  }

  const { lookUpCode, choiceSheet } = useCodeLookup({ onProduct: handleProduct, onUnknownCode: createProduct });
  return (
    <ScannerView
      title={t('scanItems')}
      isPaused={hasOpenOverlay}
      handledCode={lastScan?.unknownCode}
      onCode={lookUpCode}
      onClose={navigateBack}
    >
      <ScanStatus
        isListEmpty={cart.lines.length === 0}
        hasScanned={sumBy(cart.lines, getStockQuantity) > sumBy(initialLines, getStockQuantity)}
      />
      {cart.lines.length > 0 && (
        <>
          <ScrollView key={lastScan?.productId}>
            <CartLines lines={orderLines(cart.lines, lastScan?.productId)} />
          </ScrollView>
          <ActionBar>
            <Button variant="tonal" label={t('pos:viewBill')} onPress={() => router.replace('/cart')} />
            {payButton}
          </ActionBar>
        </>
      )}
      {choiceSheet}
      {checkoutSheet}
    </ScannerView>
  );
}
