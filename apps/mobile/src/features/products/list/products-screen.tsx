import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  EmptyState,
  PagedList,
  QueryFallback,
  Screen,
  SearchField,
  SectionHeader,
} from '../../../ui';
import { useCodeSearch } from '../../scanning';
import { EmptyCatalogue, NoProductResults } from '../empty-states';
import { openNewProduct } from '../open-new-product';
import { useCategoryFilter, useProductCounts, useProductList } from '../product-queries';
import { isFiltered, NO_FILTER, ProductFilters, type ListFilter } from './product-filters';
import { ProductRow } from './product-row';
import { ProductsHeader } from './products-header';

const openProduct = ({ id }: { id: string }) => router.navigate(`/product/${id}`);

/** `isLowStock` is a route parameter, so that Today can open the filtered list. */
export function ProductsScreen({ isLowStock }: { isLowStock: boolean }) {
  const { t } = useTranslation(['products', 'common', 'importing']);
  const { searchText, searchProps, lookUpCode, choiceSheet } = useCodeSearch({
    onProduct: openProduct,
    onUnknownCode: (barcode) => router.navigate({ pathname: '/product/new', params: { barcode } }),
  });
  const [categoryId, setCategoryId] = useCategoryFilter();
  const [isService, setIsService] = useState(false);
  const filter = { categoryId, isLowStock, isService: isService && !isLowStock };
  const countsQuery = useProductCounts();
  const listQuery = useProductList({ searchText, ...filter });
  const { productCount = 0, lowStockCount = 0 } = countsQuery.data ?? {};
  const screenProps = {
    header: <ProductsHeader hasProducts={productCount > 0} onScan={lookUpCode} />,
    headerColor: 'header',
  } as const;

  function changeFilter(newFilter: ListFilter) {
    setCategoryId(newFilter.categoryId);
    setIsService(newFilter.isService);
    router.setParams({ stock: newFilter.isLowStock ? 'low' : 'all' });
  }

  if (!countsQuery.data)
    return (
      <Screen {...screenProps}>
        <QueryFallback query={countsQuery} />
      </Screen>
    );
  if (productCount === 0) {
    const footer = (
      <ActionBar isStacked>
        <Button
          variant="tonal"
          icon={FileSpreadsheet}
          label={t('importing:products.title')}
          onPress={() => router.navigate('/import/products')}
        />
        <Button icon={Plus} label={t('empty.action')} onPress={() => openNewProduct('')} />
      </ActionBar>
    );
    return (
      <Screen {...screenProps} footer={footer}>
        <EmptyCatalogue />
      </Screen>
    );
  }

  const footer = (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} {...searchProps} />
      <Button isCompact icon={Plus} label={t('common:add')} onPress={() => openNewProduct('')} />
    </ActionBar>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <ProductFilters filter={filter} lowStockCount={lowStockCount} onChange={changeFilter} />
      {listQuery.data?.length !== 0 && (
        <SectionHeader
          title={isFiltered(filter) || searchText ? t('matchingProducts') : t('productCount', { count: productCount })}
          trailingText={t('inStock')}
        />
      )}
      <PagedList
        query={listQuery}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductRow product={item} onPress={() => openProduct(item)} />}
        emptyState={
          isLowStock && lowStockCount === 0 && searchText === '' ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('noLowStock.title')}
              message={t('noLowStock.message')}
            />
          ) : (
            <NoProductResults
              searchText={searchText}
              onClearFilters={isFiltered(filter) ? () => changeFilter(NO_FILTER) : undefined}
              onCreate={() => openNewProduct(searchText)}
            />
          )
        }
      />
      {choiceSheet}
    </Screen>
  );
}
