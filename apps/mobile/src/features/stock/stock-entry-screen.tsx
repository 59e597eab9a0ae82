import type { StockedProduct } from '@pos/domain';
import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { ActionBar, AppBar, Button, PagedList, Screen, SearchField, useSnackbar } from '../../ui';
import { PermissionGate } from '../lock';
import { EmptyCatalogue, NoProductResults, openNewProduct, ProductRow, useProductList } from '../products';
import { SingleScanOverlay, useCodeSearch } from '../scanning';
import { StockEntrySheet } from './stock-entry-sheet';

function StockEntryList() {
  const { t } = useTranslation(['stock', 'products', 'scanning', 'errors']);
  const { showFailure } = useSnackbar();
  const [selectedProduct, setSelectedProduct] = useState<StockedProduct | null>(null);
  const scanner = useDisclosure();

  function selectProduct(product: StockedProduct) {
    if (product.isService) showFailure(t('errors:serviceHasNoStock'));
    else setSelectedProduct(product);
  }

  const { searchText, searchProps, lookUpCode, choiceSheet } = useCodeSearch({
    onProduct: selectProduct,
    onUnknownCode: (barcode) => router.navigate({ pathname: '/product/new', params: { barcode } }),
  });
  const query = useProductList({ searchText });

  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('products:searchPlaceholder')} {...searchProps} />
      <Button isCompact icon={ScanBarcode} label={t('scanning:scan')} onPress={scanner.open} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('entry.title')} subtitle={t('entry.hint')} />} footer={footer}>
      <PagedList
        query={query}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductRow product={item} onPress={() => selectProduct(item)} />}
        emptyState={
          searchText === '' ? (
            <EmptyCatalogue />
          ) : (
            <NoProductResults searchText={searchText} onCreate={() => openNewProduct(searchText)} />
          )
        }
      />
      {scanner.isOpen && <SingleScanOverlay onCode={lookUpCode} onClose={scanner.close} />}
      {choiceSheet}
      {selectedProduct && <StockEntrySheet product={selectedProduct} onClose={() => setSelectedProduct(null)} />}
    </Screen>
  );
}

export function StockEntryScreen() {
  const { t } = useTranslation('stock');
  return (
    <PermissionGate permission="manageStock" screenTitle={t('entry.title')}>
      <StockEntryList />
    </PermissionGate>
  );
}
