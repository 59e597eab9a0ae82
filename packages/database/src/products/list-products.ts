import type { StockedProduct } from '@pos/domain';
import { sql } from 'kysely';
import { PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import { findProducts } from './get-products.ts';
import { getSections, type SectionRow } from './list-sections.ts';

export interface ProductFilter {
  searchText?: string;
  categoryId?: string | null;
  isLowStock?: boolean;
  isMissingGstRate?: boolean;
  isService?: boolean;
  /** Listed first, in this order, while there is no search. */
  pinnedIds?: readonly string[];
}

export interface ProductCursor {
  sectionIndex: number;
  lastRow: SectionRow;
}

function createFilterCondition(filter: ProductFilter) {
  const conditions = [sql`true`];
  if (filter.categoryId) conditions.push(sql`categoryId = ${filter.categoryId}`);
  // SQLite uses a partial index only for a literal value.
  if (filter.isLowStock) conditions.push(sql`isLowStock = 1`);
  if (filter.isMissingGstRate) conditions.push(sql`hasGstRate = 0`);
  if (filter.isService) conditions.push(sql`reorderLevelMilli IS NULL`);
  return sql.join(conditions, sql` AND `);
}

export async function listProducts(
  executor: Executor,
  filter: ProductFilter,
  cursor: ProductCursor | null = null,
): Promise<Page<StockedProduct, ProductCursor>> {
  const condition = createFilterCondition(filter);
  const ids: string[] = [];
  let nextCursor: ProductCursor | null = null;

  for (const [sectionIndex, section] of getSections(filter.searchText ?? '', filter.pinnedIds ?? []).entries()) {
    if (cursor && sectionIndex < cursor.sectionIndex) continue;
    const query = section.selectRows(condition, sectionIndex === cursor?.sectionIndex ? cursor.lastRow : undefined);
    const { rows } = await sql<SectionRow>`${query} LIMIT ${PAGE_SIZE - ids.length}`.execute(executor);
    const lastRow = rows.at(-1);
    if (section.isUnordered) rows.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
    ids.push(...rows.map((row) => row.id));
    if (lastRow && ids.length === PAGE_SIZE) {
      nextCursor = { sectionIndex, lastRow };
      break;
    }
  }
  return { items: await findProducts(executor, ids), nextCursor };
}

/** Returns the id of every product that `listProducts` has on any page. */
export async function listAllProductIds(executor: Executor, filter: ProductFilter): Promise<string[]> {
  const condition = createFilterCondition(filter);
  const results = await Promise.all(
    getSections(filter.searchText ?? '', []).map((section) =>
      section.selectRows(condition, undefined).execute(executor),
    ),
  );
  return results.flatMap(({ rows }) => rows.map((row) => row.id));
}
