import { formatItemName, type StockedProduct } from '@pos/domain';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services';
import { ActionBar, Button, ListRow, Overlay, PackArtwork, Text } from '../../ui';
import { ScanStatus } from './scan-status';
import { ScannerView } from './scanner-view';
import { useCodeLookup } from './use-code-lookup';

export interface ScanProps {
  onProduct: (product: StockedProduct) => void;
}

/** `products` has an entry for each scan. */
function ScannedProducts({ products }: { products: StockedProduct[] }) {
  const language = useLanguage();
  if (products.length === 0) return <ScanStatus hasScanned={false} isListEmpty />;
  const distinctProducts = [...new Map(products.map((product) => [product.id, product])).values()];
  return (
    <>
      <ScanStatus hasScanned isListEmpty={false} />
      <ScrollView aria-live="polite">
        {distinctProducts.map((product) => (
          <ListRow
            key={product.id}
            leading={<PackArtwork item={product} size={40} />}
            title={formatItemName(product, language)}
            trailing={
              <Text variant="bodyLarge" isNumeric>{`× ${products.filter(({ id }) => id === product.id).length}`}</Text>
            }
          />
        ))}
      </ScrollView>
    </>
  );
}

export function ContinuousScanOverlay({ onProduct, onClose }: ScanProps & { onClose: () => void }) {
  const { t } = useTranslation(['scanning', 'common']);
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const [scannedProducts, setScannedProducts] = useState<StockedProduct[]>([]);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  function addProduct(product: StockedProduct) {
    haptics.playEffect('lightImpact');
    setScannedProducts((products) => [product, ...products]);
    onProduct(product);
  }

  function createProduct(barcode: string) {
    setUnknownCode(barcode);
    router.navigate({ pathname: '/product/new', params: { barcode } });
  }

  const { lookUpCode, choiceSheet } = useCodeLookup({ onProduct: addProduct, onUnknownCode: createProduct });
  // Back from the product editor, `unknownCode` finds the new product unless the editor was closed without saving.
  const createdProductLookup = useCodeLookup({ onProduct: addProduct, onUnknownCode: () => {} });
  const addCreatedProduct = useEffectEvent(() => unknownCode && createdProductLookup.lookUpCode(unknownCode));
  useEffect(() => {
    if (isFocused) addCreatedProduct();
  }, [isFocused]);

  return (
    <>
      <Overlay label={t('scanItems')} onClose={onClose}>
        <ScannerView
          title={t('scanItems')}
          isPaused={choiceSheet !== null}
          handledCode={unknownCode}
          onCode={lookUpCode}
          onClose={onClose}
        >
          <ScannedProducts products={scannedProducts} />
          <ActionBar>
            <Button flex={1} label={t('common:done')} onPress={onClose} />
          </ActionBar>
        </ScannerView>
      </Overlay>
      {choiceSheet}
    </>
  );
}
