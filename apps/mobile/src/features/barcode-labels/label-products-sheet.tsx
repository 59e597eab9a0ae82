import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Column, EmptyState, Icon, PagedList, SearchField, SPACING } from '../../ui';
import { ProductRow, useProductList } from '../products';

interface LabelProductsSheetProps {
  selectedIds: string[];
  onToggle: (productId: string, isSelected: boolean) => void;
  onClose: () => void;
}

export function LabelProductsSheet({ selectedIds, onToggle, onClose }: LabelProductsSheetProps) {
  const { t } = useTranslation('barcodeLabels');
  const [searchText, setSearchText] = useState('');
  const query = useProductList({ searchText });
  return (
    <BottomSheet
      layout="list"
      title={t('addProducts')}
      footer={<Button label={t('done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <PagedList
        query={query}
        extraData={selectedIds}
        keyExtractor={(product) => product.id}
        emptyState={<EmptyState icon={SearchX} title={t('noResults.title')} message={t('noResults.message')} />}
        renderItem={({ item: product }) => {
          const isSelected = selectedIds.includes(product.id);
          return (
            <ProductRow
              product={product}
              isSelected={isSelected}
              trailing={
                <Icon size={24} icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'outline'} />
              }
              onPress={() => onToggle(product.id, !isSelected)}
            />
          );
        }}
      />
    </BottomSheet>
  );
}
