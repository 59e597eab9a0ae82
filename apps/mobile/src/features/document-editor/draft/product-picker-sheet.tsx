import type { StockedProduct } from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Column, PagedList, SearchField, SPACING } from '../../../ui';
import { EmptyCatalogue, NoProductResults, openNewProduct, ProductRow, useProductList } from '../../products';

interface ProductPickerSheetProps {
  onSelect: (product: StockedProduct) => void;
  onCustomItem: () => void;
  onClose: () => void;
}

export function ProductPickerSheet({ onSelect, onCustomItem, onClose }: ProductPickerSheetProps) {
  const { t } = useTranslation(['documentEditor', 'lineItems']);
  const [searchText, setSearchText] = useState('');
  const query = useProductList({ searchText });
  return (
    <BottomSheet
      layout="list"
      title={t('addItem')}
      footer={<Button variant="tonal" icon={Plus} label={t('lineItems:customItem')} onPress={onCustomItem} />}
      onClose={onClose}
    >
      <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <SearchField placeholder={t('searchProducts')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <PagedList
        query={query}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductRow product={item} onPress={() => onSelect(item)} />}
        emptyState={
          searchText ? (
            <NoProductResults searchText={searchText} onCreate={() => openNewProduct(searchText)} />
          ) : (
            <EmptyCatalogue />
          )
        }
      />
    </BottomSheet>
  );
}
