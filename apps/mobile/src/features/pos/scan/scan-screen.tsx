import {
  findLineProduct,
  getStockQuantity,
  removeLine,
  replaceLine,
  sumBy,
  type DraftLine,
  type StockedProduct,
} from '@pos/domain';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { navigateBack } from '../../../lib/navigate-back';
import { ActionBar, Button, Divider } from '../../../ui';
import { LineEditorSheet } from '../../line-items';
import { ScannerView, ScanStatus, useCodeLookup } from '../../scanning';
import { CartLine } from '../cart/cart-line';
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
  const { cart, productsById, pendingItem, problem } = useCart((state) => state);
  const { addProduct, changeLines } = useCartActions();
  const { payButton, paymentSheet } = usePayment('replace');
  const [lastScan, setLastScan] = useState<{ productId?: string; unknownCode?: string } | null>(null);
  const [editedLine, setEditedLine] = useState<DraftLine | null>(null);
  const [initialLines] = useState(cart.lines);

  function handleProduct(product: StockedProduct) {
    setLastScan({ productId: product.id });
    addProduct(product);
  }

  function createProduct(barcode: string) {
    setLastScan({ unknownCode: barcode });
    router.navigate({ pathname: '/cart/new-product', params: { barcode } });
  }

  function finishEditing(change: (lines: DraftLine[]) => DraftLine[]) {
    setEditedLine(null);
    changeLines(change);
  }

  const { lookUpCode, choiceSheet } = useCodeLookup({ onProduct: handleProduct, onUnknownCode: createProduct });
  return (
    <ScannerView
      title={t('scanItems')}
      isPaused={[choiceSheet, paymentSheet, pendingItem, problem, editedLine].some(Boolean)}
      handledCode={lastScan?.unknownCode}
      onCode={lookUpCode}
      onClose={navigateBack}
    >
      <ScanStatus hasScanned={sumBy(cart.lines, getStockQuantity) > sumBy(initialLines, getStockQuantity)} />
      <ScrollView key={lastScan?.productId}>
        {orderLines(cart.lines, lastScan?.productId).map((line) => (
          <Fragment key={line.id}>
            <CartLine line={line} product={findLineProduct(line, productsById)} onEdit={() => setEditedLine(line)} />
            <Divider inset="lg" />
          </Fragment>
        ))}
      </ScrollView>
      {cart.lines.length > 0 && (
        <ActionBar>
          <Button variant="tonal" label={t('pos:viewBill')} onPress={() => router.replace('/cart')} />
          {payButton}
        </ActionBar>
      )}
      {editedLine && (
        <LineEditorSheet
          line={editedLine}
          product={findLineProduct(editedLine, productsById)}
          onSave={(line) => finishEditing((lines) => replaceLine(lines, line))}
          onRemove={() => finishEditing((lines) => removeLine(lines, editedLine.id))}
          onClose={() => setEditedLine(null)}
        />
      )}
      {choiceSheet}
      {paymentSheet}
    </ScannerView>
  );
}
