import { listArchivedProducts, type NameCursor } from '@pos/database';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../data';
import { ActionBar, AppBar, EmptyState, PagedList, Screen, SearchField } from '../../../ui';
import { PermissionGate } from '../../lock';
import { NoMatchingProducts } from '../empty-states';
import { ProductRow } from './product-row';

export function ArchivedProductsScreen() {
  const { t } = useTranslation('products');
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['products', 'archived', searchText], (executor, cursor: NameCursor | null) =>
    listArchivedProducts(executor, searchText, cursor),
  );
  const isEmpty = searchText === '' && query.data?.length === 0 && !query.isPlaceholderData;
  const footer = !isEmpty && (
    <ActionBar>
      <SearchField flex={1} placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
    </ActionBar>
  );
  return (
    <PermissionGate permission="manageProducts" screenTitle={t('archive.title')}>
      <Screen header={<AppBar title={t('archive.title')} />} footer={footer}>
        <PagedList
          query={query}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => (
            <ProductRow product={item} onPress={() => router.navigate(`/product/${item.id}`)} />
          )}
          emptyState={
            searchText === '' ? (
              <EmptyState icon={Archive} title={t('archive.emptyTitle')} message={t('archive.emptyMessage')} />
            ) : (
              <NoMatchingProducts searchText={searchText} message={t('archive.noResultsMessage')} />
            )
          }
        />
      </Screen>
    </PermissionGate>
  );
}
