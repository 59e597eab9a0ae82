import type { TableDefinition } from '../schema/table-definition.ts';

export interface CartTables {
  /** The active cart is the one row whose `suspendedAt` is null. */
  carts: { id: string; suspendedAt: number | null; data: string };
}

export const CART_TABLES: TableDefinition[] = [
  {
    name: 'carts',
    statements: ['CREATE TABLE carts (id TEXT PRIMARY KEY, suspendedAt INTEGER, data TEXT NOT NULL) STRICT'],
  },
];
