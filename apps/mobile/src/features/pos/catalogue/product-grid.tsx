import { getBestSellerIds, listProducts, type ProductCursor, type ProductFilter } from '@pos/database';
import type { StockedProduct } from '@pos/domain';
import { useDeviceContext, usePagedQuery, useToday } from '../../../data';
import { PagedList, SPACING } from '../../../ui';
import { CategoryChips, NoProductResults } from '../../products';
import { GridSkeleton } from './grid-skeleton';
import { ProductTile } from './product-tile';
import { useColumnCount } from './use-column-count';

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
        skeleton={<GridSkeleton />}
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
