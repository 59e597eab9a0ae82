import type { TableDefinition } from '../schema/table-definition.ts';

export interface SettingTables {
  settings: { key: string; value: string };
}

export const SETTING_TABLES: TableDefinition[] = [
  {
    name: 'settings',
    statements: ['CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID'],
  },
];
