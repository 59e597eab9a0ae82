import { getBestSellerIds, listProducts, type ProductCursor, type ProductFilter } from '@pos/database';
import type { StockedProduct } from '@pos/domain';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDeviceContext, usePagedQuery, useToday } from '../../../data';
import { PagedList, SPACING, useHasLargeText } from '../../../ui';
import { CategoryChips, NoProductResults } from '../../products';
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
  categoryId: string | null;
  onChangeCategory: (categoryId: string | null) => void;
  onSelect: (product: StockedProduct) => void;
  onCreate: () => void;
}

export function ProductGrid({ searchText, categoryId, onChangeCategory, onSelect, onCreate }: ProductGridProps) {
  const query = useBestSellersFirst({ searchText, categoryId });
  return (
    <>
      <CategoryChips categoryId={categoryId} onChange={onChangeCategory} />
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
            onClearFilters={categoryId ? () => onChangeCategory(null) : undefined}
            onCreate={onCreate}
          />
        }
      />
    </>
  );
}
