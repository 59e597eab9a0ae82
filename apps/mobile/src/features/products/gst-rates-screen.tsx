import { listAllProductIds, setGstRates } from '@pos/database';
import { formatPercent, type StockedProduct } from '@pos/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useCommand, useDeviceContext } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  SearchField,
  SwitchRow,
  useSnackbar,
} from '../../ui';
import { PermissionGate } from '../lock';
import { CategoryChips } from './category-chips';
import { GstRateControl } from './gst-rate-control';
import { ProductRow } from './list/product-row';
import { useCategoryFilter, useProductList } from './product-queries';

function GstRatesEditor() {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const [searchText, setSearchText] = useState('');
  const [productIds, setProductIds] = useState<string[]>([]);
  const [rate, setRate] = useState<number | null>(null);
  const [taxInclusive, setTaxInclusive] = useState(true);
  const [categoryId, setCategoryId] = useCategoryFilter();
  const { executor } = useDeviceContext().database;
  const filter = { searchText, categoryId, isMissingGstRate: true };
  const query = useProductList(filter);
  const selectAll = useAction(() => listAllProductIds(executor, filter), { onSuccess: (ids) => setProductIds(ids) });
  const save = useCommand(setGstRates, {
    isErrorInline: true,
    onSuccess() {
      setProductIds([]);
      showSuccess(t('gstRates.saved'));
    },
  });

  function renderProduct({ item }: { item: StockedProduct }) {
    const isSelected = productIds.includes(item.id);
    return (
      <ProductRow
        product={item}
        isSelected={isSelected}
        trailing={
          <Icon icon={isSelected ? SquareCheck : Square} size={24} color={isSelected ? 'primary' : 'outline'} />
        }
        onPress={() => setProductIds(isSelected ? productIds.filter((id) => id !== item.id) : [...productIds, item.id])}
      />
    );
  }

  const header = (
    <>
      <AppBar
        title={t('gstRates.title')}
        trailing={
          <Button
            variant="text"
            label={t('gstRates.selectAll')}
            isLoading={selectAll.isPending}
            onPress={() => selectAll.run()}
          />
        }
      />
      <Column paddingX="lg" paddingY="xs">
        <SearchField placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
    </>
  );
  const footer = (
    <ActionBar isStacked error={save.error}>
      <GstRateControl value={rate} onChange={setRate} />
      <SwitchRow
        label={t('gst.includesGst')}
        description={t(taxInclusive ? 'gstRates.inclusiveHint' : 'gstRates.exclusiveHint')}
        value={taxInclusive}
        onChange={setTaxInclusive}
      />
      <Button
        label={
          rate === null
            ? t('gstRates.chooseRate')
            : t('gstRates.apply', { count: productIds.length, rate: formatPercent(rate) })
        }
        isDisabled={rate === null || productIds.length === 0}
        isLoading={save.isPending}
        onPress={() => save.run({ productIds, gstRateBasisPoints: rate ?? 0, taxInclusive })}
      />
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={query}
        keyExtractor={(product) => product.id}
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('gstRates.doneTitle')}
            message={t('gstRates.doneMessage')}
          />
        }
      />
    </Screen>
  );
}

/** Sets the rate of the products that never had one, several at a time. */
export function GstRatesScreen() {
  const { t } = useTranslation('products');
  return (
    <PermissionGate permission="manageProducts" screenTitle={t('gstRates.title')}>
      <GstRatesEditor />
    </PermissionGate>
  );
}
