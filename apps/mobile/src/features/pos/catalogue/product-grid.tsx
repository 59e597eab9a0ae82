import { getBestSellerIds, listProducts, type ProductCursor, type ProductFilter } from '@pos/database';
import type { StockedProduct } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDeviceContext, usePagedQuery, useToday } from '../../../data';
import { Chip, ChipRow, PagedList, SPACING, useHasLargeText } from '../../../ui';
import { NoProductResults, useCategories, useCategoryFilter } from '../../products';
import { ProductTile } from './product-tile';

const MIN_TILE_WIDTHS = { phone: 98, tablet: 128, largeText: 148 };
const MIN_TABLET_WIDTH = 600;

function useColumnCount(): number {
  const { width } = useSafeAreaFrame();
  const deviceClass = width < MIN_TABLET_WIDTH ? 'phone' : 'tablet';
  const columnCount = Math.floor(
    (width - 2 * SPACING.md) / MIN_TILE_WIDTHS[useHasLargeText() ? 'largeText' : deviceClass],
  );
  return Math.max(2, deviceClass === 'phone' ? Math.min(3, columnCount) : columnCount);
}

function useBestSellersFirst(filter: ProductFilter) {
  const { database } = useDeviceContext();
  const today = useToday();
  return usePagedQuery(['products', 'grid', today, filter], async (executor, cursor: ProductCursor | null) =>
    listProducts(executor, { ...filter, pinnedIds: await getBestSellerIds(database, today) }, cursor),
  );
}

interface ProductGridProps {
  searchText: string;
  onSelect: (product: StockedProduct) => void;
  onCreate: () => void;
}

export function ProductGrid({ searchText, onSelect, onCreate }: ProductGridProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  const [categoryId, setCategoryId] = useCategoryFilter();
  const query = useBestSellersFirst({ searchText, categoryId });
  const clearCategory = () => setCategoryId(null);
  return (
    <>
      <ChipRow>
        <Chip label={t('all')} isSelected={categoryId === null} onPress={clearCategory} />
        {categories.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === categoryId} onPress={() => setCategoryId(id)} />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        numColumns={useColumnCount()}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => <ProductTile product={item} onPress={onSelect} />}
        ItemSeparatorComponent={null}
        contentContainerStyle={{ paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm }}
        emptyState={
          <NoProductResults
            searchText={searchText}
            onClearFilters={categoryId ? clearCategory : undefined}
            onCreate={onCreate}
          />
        }
      />
    </>
  );
}
