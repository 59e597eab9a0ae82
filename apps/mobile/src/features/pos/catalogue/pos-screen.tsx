import type { StockedProduct } from '@pos/domain';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, QueryContent, RADII, Row, Screen, SPACING } from '../../../ui';
import { openNewProduct, useCategoryFilter, useProductCounts } from '../../products';
import { useCodeSearch } from '../../scanning';
import { DailySummaryBar } from '../../today';
import { useCart } from '../cart/cart-provider';
import { useCartActions } from '../cart/use-cart-actions';
import { CartBar } from './cart-bar';
import { EmptyPos } from './empty-pos';
import { GridSkeleton } from './grid-skeleton';
import { PosSearchField } from './pos-search-field';
import { ProductGrid } from './product-grid';
import { SuspendedCartsButton } from './suspended-carts';
import { useCustomItem } from './use-custom-item';

export function PosScreen() {
  const { t } = useTranslation('lineItems');
  const { addProduct } = useCartActions();
  const { openCustomItem, customItemSheet } = useCustomItem();
  const { searchText, setSearchText, selectSearchText, searchProps, choiceSheet } = useCodeSearch({
    onProduct: addProduct,
    onUnknownCode: (barcode) => router.navigate({ pathname: '/cart/new-product', params: { barcode } }),
  });
  const [categoryId, setCategoryId] = useCategoryFilter();
  const countsQuery = useProductCounts();
  const isCatalogueEmpty = countsQuery.data?.productCount === 0;

  // The next customer starts with the whole grid.
  const cartId = useCart((state) => state.cart.id);
  const [searchCartId, setSearchCartId] = useState(cartId);
  if (cartId !== searchCartId) {
    setSearchCartId(cartId);
    setSearchText('');
    setCategoryId(null);
  }

  function searchAllCategories(text: string) {
    setCategoryId(null);
    searchProps.onChangeText(text);
  }

  function handleSelect(product: StockedProduct) {
    addProduct(product);
    selectSearchText();
  }

  function createProduct() {
    openNewProduct(searchText, '/cart/new-product');
    setSearchText('');
  }

  const header = (
    <>
      <DailySummaryBar />
      <Row gap="sm" paddingX="lg" style={{ paddingBottom: isCatalogueEmpty ? SPACING.xs : SPACING.md }}>
        {!isCatalogueEmpty && (
          <>
            <PosSearchField {...searchProps} onChangeText={searchAllCategories} />
            <Column background="headerVariant" style={{ borderRadius: RADII.control }}>
              <IconButton
                icon={Calculator}
                size={22}
                color="onHeader"
                label={t('customItem')}
                onPress={openCustomItem}
              />
            </Column>
          </>
        )}
        <SuspendedCartsButton />
      </Row>
    </>
  );

  return (
    <Screen
      header={header}
      headerColor="header"
      background="background"
      footer={<CartBar isCatalogueEmpty={isCatalogueEmpty} />}
    >
      <QueryContent query={countsQuery} skeleton={<GridSkeleton />}>
        {() =>
          isCatalogueEmpty ? (
            <EmptyPos onCustomItem={openCustomItem} />
          ) : (
            <ProductGrid
              searchText={searchText}
              categoryId={categoryId}
              onChangeCategory={setCategoryId}
              onSelect={handleSelect}
              onCreate={createProduct}
            />
          )
        }
      </QueryContent>
      {customItemSheet}
      {choiceSheet}
    </Screen>
  );
}
