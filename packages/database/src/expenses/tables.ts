import type { Expense } from '@pos/domain';
import type { TableDefinition } from '../schema/table-definition.ts';

export interface ExpenseTables {
  /** Cancelled expenses have no row. */
  expenses: Omit<Expense, 'formatVersion' | 'approvals'>;
}

export const EXPENSE_TABLES: TableDefinition[] = [
  {
    name: 'expenses',
    statements: [
      `CREATE TABLE expenses (
        id TEXT PRIMARY KEY,
        date TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        category TEXT NOT NULL,
        amountPaise INTEGER NOT NULL,
        gstPaise INTEGER NOT NULL,
        mode TEXT NOT NULL,
        note TEXT NOT NULL,
        staffId TEXT NOT NULL,
        deviceId TEXT NOT NULL
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX expenses_date ON expenses (date, createdAt, id)',
    ],
  },
];
