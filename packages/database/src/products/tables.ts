import type { Generated } from 'kysely';
import { defineRollup } from '../schema/define-rollup.ts';
import type { SqlBoolean, TableDefinition } from '../schema/table-definition.ts';
import { defineSearchTable, type SearchRow } from '../sql/index.ts';

export interface ProductTables {
  /** The columns that find and order products. Archived products have no row. */
  products: {
    id: string;
    sortKey: string;
    searchText: string;
    categoryId: string | null;
    barcodeKey: string | null;
    skuKey: string | null;
    hasGstRate: SqlBoolean;
    purchasePricePaise: number | null;
    /** Null for a service, which is never low. */
    reorderLevelMilli: number | null;
    isLowStock: Generated<SqlBoolean>;
  };
  productSearch: SearchRow;
  archivedProducts: { id: string; sortKey: string; searchText: string };
  /** `categoryId` is empty for the products without a category. */
  categoryTotals: { categoryId: string; lowStockCount: number; missingGstRateCount: number; rowCount: number };
}

export const PRODUCT_TABLES: TableDefinition[] = [
  {
    name: 'products',
    statements: [
      `CREATE TABLE products (
        id TEXT PRIMARY KEY,
        sortKey TEXT NOT NULL,
        searchText TEXT NOT NULL,
        categoryId TEXT,
        barcodeKey TEXT,
        skuKey TEXT,
        hasGstRate INTEGER NOT NULL,
        purchasePricePaise INTEGER,
        reorderLevelMilli INTEGER,
        isLowStock INTEGER NOT NULL DEFAULT 0
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX products_name ON products (sortKey, id)',
      'CREATE INDEX products_category ON products (categoryId, sortKey, id)',
      'CREATE INDEX products_barcode ON products (barcodeKey) WHERE barcodeKey IS NOT NULL',
      'CREATE INDEX products_sku ON products (skuKey) WHERE skuKey IS NOT NULL',
      'CREATE INDEX products_lowStock ON products (sortKey, id) WHERE isLowStock = 1',
      'CREATE INDEX products_missingGstRate ON products (sortKey, id) WHERE hasGstRate = 0',
      'CREATE INDEX products_service ON products (sortKey, id) WHERE reorderLevelMilli IS NULL',
    ],
  },
  defineSearchTable('productSearch'),
  {
    name: 'archivedProducts',
    statements: [
      `CREATE TABLE archivedProducts (
        id TEXT PRIMARY KEY, sortKey TEXT NOT NULL, searchText TEXT NOT NULL
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX archivedProducts_name ON archivedProducts (sortKey, id, searchText)',
    ],
  },
  defineRollup({
    name: 'categoryTotals',
    keys: { categoryId: 'TEXT' },
    sums: ['lowStockCount', 'missingGstRateCount'],
    sources: [
      {
        table: 'products',
        values: {
          categoryId: "coalesce(row.categoryId, '')",
          lowStockCount: 'row.isLowStock',
          missingGstRateCount: 'NOT row.hasGstRate',
        },
        updatedColumns: ['isLowStock'],
      },
    ],
  }),
];
