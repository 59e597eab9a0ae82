import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Column, PagedList, SearchField, SPACING } from '../../ui';
import { EmptyCatalogue, NoMatchingProducts, SelectableProductRow, useProductList } from '../products';

interface LabelProductsSheetProps {
  selectedIds: string[];
  onToggle: (productId: string, isSelected: boolean) => void;
  onClose: () => void;
}

export function LabelProductsSheet({ selectedIds, onToggle, onClose }: LabelProductsSheetProps) {
  const { t } = useTranslation(['barcodeLabels', 'products', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useProductList({ searchText });
  return (
    <BottomSheet
      layout="list"
      title={t('addProducts')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <SearchField placeholder={t('products:searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <PagedList
        query={query}
        extraData={selectedIds}
        keyExtractor={(product) => product.id}
        emptyState={
          searchText === '' ? (
            <EmptyCatalogue />
          ) : (
            <NoMatchingProducts searchText={searchText} message={t('noResultsMessage')} />
          )
        }
        renderItem={({ item: product }) => (
          <SelectableProductRow
            product={product}
            isSelected={selectedIds.includes(product.id)}
            onChange={(isSelected) => onToggle(product.id, isSelected)}
          />
        )}
      />
    </BottomSheet>
  );
}
