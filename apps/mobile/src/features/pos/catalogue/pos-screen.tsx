import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  IconButton,
  QueryContent,
  RADII,
  Row,
  Screen,
  SearchField,
  SPACING,
  useColorSchemeName,
} from '../../../ui';
import { EmptyShelf, openNewProduct, useProductCounts } from '../../products';
import { DailySummaryBar } from '../../today';
import { useCart } from '../cart/cart-provider';
import { useCartActions } from '../cart/use-cart-actions';
import { CartBar } from './cart-bar';
import { ProductGrid } from './product-grid';
import { SuspendedCartsButton } from './suspended-carts';
import { useCustomItem } from './use-custom-item';

export function PosScreen() {
  const { t } = useTranslation(['products', 'lineItems']);
  const { addProduct } = useCartActions();
  const { openCustomItem, customItemSheet } = useCustomItem();
  const [searchText, setSearchText] = useState('');
  const searchBackground = useColorSchemeName() === 'dark' ? 'background' : 'surface';
  const countsQuery = useProductCounts();
  const isShelfEmpty = countsQuery.data?.productCount === 0;

  // The next customer starts with the whole grid.
  const cartId = useCart((state) => state.cart.id);
  const [searchCartId, setSearchCartId] = useState(cartId);
  if (cartId !== searchCartId) {
    setSearchCartId(cartId);
    setSearchText('');
  }

  function createProduct() {
    openNewProduct(searchText, '/cart/new-product');
    setSearchText('');
  }

  const header = (
    <>
      <DailySummaryBar />
      <Row gap="sm" paddingX="lg" style={{ paddingBottom: isShelfEmpty ? SPACING.xs : SPACING.md }}>
        {!isShelfEmpty && (
          <>
            <SearchField
              flex={1}
              background={searchBackground}
              placeholder={t('searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
              selectTextOnFocus
            />
            <Column background="headerVariant" style={{ borderRadius: RADII.control }}>
              <IconButton
                icon={Calculator}
                size={22}
                color="onHeader"
                label={t('lineItems:customItem')}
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
    <Screen header={header} headerColor="header" background="background" footer={<CartBar />}>
      <QueryContent query={countsQuery}>
        {() =>
          isShelfEmpty ? (
            <>
              <EmptyShelf />
              <Column gap="sm" padding="lg">
                <Button variant="tonal" icon={Calculator} label={t('lineItems:customItem')} onPress={openCustomItem} />
                <Button icon={Plus} label={t('empty.action')} onPress={() => openNewProduct('')} />
              </Column>
            </>
          ) : (
            <ProductGrid searchText={searchText} onSelect={addProduct} onCreate={createProduct} />
          )
        }
      </QueryContent>
      {customItemSheet}
    </Screen>
  );
}
