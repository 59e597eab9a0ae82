import { formatItemName, type StockedProduct } from '@pos/domain';
import { router, useIsFocused } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { useDisclosure } from '../../lib/use-disclosure';
import { useServices } from '../../services';
import { ActionBar, Button, ListRow, Overlay, PackArtwork, Text, type ButtonProps } from '../../ui';
import { ScanStatus } from './scan-status';
import { ScannerView } from './scanner-view';
import { useCodeLookup } from './use-code-lookup';

interface ScanProps {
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

function ContinuousScanOverlay({ onProduct, onClose }: ScanProps & { onClose: () => void }) {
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

/** Scans products one after another. An unknown code opens the product editor, and the new product is then reported. */
export function ScanButton({ onProduct, ...buttonProps }: ScanProps & Pick<ButtonProps, 'flex' | 'isCompact'>) {
  const { t } = useTranslation('scanning');
  const scanner = useDisclosure();
  return (
    <>
      <Button variant="tonal" icon={ScanBarcode} label={t('scan')} onPress={scanner.open} {...buttonProps} />
      {scanner.isOpen && <ContinuousScanOverlay onProduct={onProduct} onClose={scanner.close} />}
    </>
  );
}
