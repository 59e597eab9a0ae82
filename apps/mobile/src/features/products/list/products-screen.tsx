import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppBar,
  Button,
  Chip,
  ChipRow,
  PagedList,
  QueryFallback,
  Screen,
  SearchField,
  SectionHeader,
  SelectChip,
} from '../../../ui';
import { EmptyShelf, NoProductResults } from '../empty-states';
import { openNewProduct } from '../open-new-product';
import { useCategories, useProductCounts, useProductList } from '../product-queries';
import { ProductRow } from './product-row';

/** `isLowStock` is a route parameter, so that Today can open the filtered list. */
export function ProductsScreen({ isLowStock }: { isLowStock: boolean }) {
  const { t } = useTranslation(['products', 'common']);
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const categories = useCategories();
  const countsQuery = useProductCounts();
  const listQuery = useProductList({ searchText, categoryId, isLowStock });
  const hasFilter = isLowStock || categoryId !== null;
  const screenProps = {
    header: <AppBar title={t('common:tabs.products')} navigation="none" />,
    headerColor: 'header',
  } as const;

  function clearFilters() {
    setCategoryId(null);
    router.setParams({ stock: 'all' });
  }

  if (!countsQuery.data)
    return (
      <Screen {...screenProps}>
        <QueryFallback query={countsQuery} />
      </Screen>
    );
  const { productCount, lowStockCount } = countsQuery.data;
  if (productCount === 0) {
    const footer = (
      <ActionBar>
        <Button flex={1} icon={Plus} label={t('empty.action')} onPress={() => openNewProduct('')} />
      </ActionBar>
    );
    return (
      <Screen {...screenProps} footer={footer}>
        <EmptyShelf />
      </Screen>
    );
  }

  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <Button isCompact icon={Plus} label={t('common:add')} onPress={() => openNewProduct('')} />
    </ActionBar>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <ChipRow>
        <Chip label={t('common:all')} isSelected={!hasFilter} onPress={clearFilters} />
        <Chip
          icon={TriangleAlert}
          color="warning"
          label={t('lowStockFilter', { lowStockCount })}
          isSelected={isLowStock}
          onPress={() => router.setParams({ stock: isLowStock ? 'all' : 'low' })}
        />
        {categories.length > 0 && (
          <SelectChip
            label={t('category.label')}
            options={[
              { value: null, label: t('allCategories') },
              ...categories.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={categoryId}
            onChange={setCategoryId}
          />
        )}
      </ChipRow>
      <SectionHeader
        title={hasFilter || searchText ? t('matchingProducts') : t('productCount', { count: productCount })}
        trailingText={t('inStock')}
      />
      <PagedList
        query={listQuery}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductRow product={item} onPress={() => router.navigate(`/product/${item.id}`)} />}
        emptyState={
          <NoProductResults
            searchText={searchText}
            onClearFilters={hasFilter ? clearFilters : undefined}
            onCreate={() => openNewProduct(searchText)}
          />
        }
      />
    </Screen>
  );
}
