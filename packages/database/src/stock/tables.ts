import type { BusinessDate, StockAdjustment } from '@pos/domain';
import { defineRollup } from '../schema/define-rollup.ts';
import type { TableDefinition } from '../schema/table-definition.ts';

export interface StockTables {
  stockAdjustments: {
    id: string;
    productId: string;
    date: BusinessDate;
    createdAt: number;
    stockDeltaMilli: number;
    reason: StockAdjustment['reason'];
  };
  /** A product tracks stock when `stockEntryCount`, its number of adjustments and purchase lines, is positive. */
  productStock: { productId: string; stockMilli: number; stockEntryCount: number; rowCount: number };
}

const productStock = defineRollup({
  name: 'productStock',
  keys: { productId: 'TEXT' },
  sums: ['stockMilli', 'stockEntryCount'],
  sources: [
    {
      table: 'stockAdjustments',
      values: { productId: 'row.productId', stockMilli: 'row.stockDeltaMilli', stockEntryCount: '1' },
    },
    {
      table: 'documentLines',
      condition: 'row.stockDeltaMilli != 0',
      values: {
        productId: 'row.productId',
        stockMilli: 'row.stockDeltaMilli',
        stockEntryCount: "row.documentType = 'purchase'",
      },
    },
  ],
});

/** Returns a condition on a row of `products`. `stockRow` names that product's row of `productStock`. */
export function getLowStockSql(stockRow: string): string {
  return `(${stockRow}.stockEntryCount > 0 AND (${stockRow}.stockMilli <= reorderLevelMilli) IS TRUE)`;
}

/** It fires only when the flag is wrong, so most sales do not write the product row. */
function createLowStockTrigger(event: 'insert' | 'update'): string {
  return `CREATE TRIGGER lowStock_${event} AFTER ${event} ON productStock
    WHEN (SELECT isLowStock != ${getLowStockSql('NEW')} FROM products WHERE id = NEW.productId)
  BEGIN
    UPDATE products SET isLowStock = NOT isLowStock WHERE id = NEW.productId;
  END`;
}

export const STOCK_TABLES: TableDefinition[] = [
  {
    name: 'stockAdjustments',
    statements: [
      `CREATE TABLE stockAdjustments (
        productId TEXT NOT NULL,
        date TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        id TEXT NOT NULL,
        stockDeltaMilli INTEGER NOT NULL,
        reason TEXT NOT NULL,
        PRIMARY KEY (productId, date, createdAt, id)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX stockAdjustments_date ON stockAdjustments (date)',
    ],
  },
  {
    name: productStock.name,
    statements: [...productStock.statements, createLowStockTrigger('insert'), createLowStockTrigger('update')],
  },
];
