import { listAllProductIds } from '@pos/database';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useDeviceContext } from '../../../data';
import { navigateBack } from '../../../lib/navigate-back';
import { ActionBar, AppBar, Button, Column, EmptyState, PagedList, Screen, SearchField } from '../../../ui';
import { PermissionGate } from '../../lock';
import { CategoryChips } from '../category-chips';
import { NoMatchingProducts } from '../empty-states';
import { SelectableProductRow } from '../list/selectable-product-row';
import { useCategoryFilter, useProductCounts, useProductList } from '../product-queries';
import { RateBar } from './rate-bar';

function GstRatesEditor() {
  const { t } = useTranslation('products');
  const [searchText, setSearchText] = useState('');
  const [productIds, setProductIds] = useState<string[]>([]);
  const [categoryId, setCategoryId] = useCategoryFilter();
  const { executor } = useDeviceContext().database;
  const filter = { searchText, categoryId, isMissingGstRate: true };
  const query = useProductList(filter);
  const selectAll = useAction(() => listAllProductIds(executor, filter), { onSuccess: (ids) => setProductIds(ids) });
  const clearSelection = () => setProductIds([]);

  const selectionButton =
    productIds.length > 0 ? (
      <Button variant="text" label={t('gstRates.selectNone')} onPress={clearSelection} />
    ) : (
      <Button
        variant="text"
        label={t('gstRates.selectAll')}
        isLoading={selectAll.isPending}
        onPress={() => selectAll.run()}
      />
    );
  const header = (
    <>
      <AppBar title={t('gstRates.title')} trailing={selectionButton} />
      <Column paddingX="lg" paddingY="xs">
        <SearchField placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
    </>
  );
  return (
    <Screen header={header} footer={<RateBar productIds={productIds} onSaved={clearSelection} />}>
      <PagedList
        query={query}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <SelectableProductRow
            product={item}
            isSelected={productIds.includes(item.id)}
            onChange={(isSelected) =>
              setProductIds(isSelected ? [...productIds, item.id] : productIds.filter((id) => id !== item.id))
            }
          />
        )}
        emptyState={<NoMatchingProducts searchText={searchText} message={t('gstRates.noResultsMessage')} />}
      />
    </Screen>
  );
}

function AllRatesSet() {
  const { t } = useTranslation(['products', 'common']);
  const footer = (
    <ActionBar>
      <Button flex={1} label={t('common:done')} onPress={navigateBack} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('gstRates.title')} />} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('gstRates.doneTitle')}
        message={t('gstRates.doneMessage')}
      />
    </Screen>
  );
}

/** Sets the rate of the products that never had one, several at a time. */
export function GstRatesScreen() {
  const { t } = useTranslation('products');
  const areAllRatesSet = useProductCounts().data?.missingGstRateCount === 0;
  return (
    <PermissionGate permission="manageProducts" screenTitle={t('gstRates.title')}>
      {areAllRatesSet ? <AllRatesSet /> : <GstRatesEditor />}
    </PermissionGate>
  );
}
