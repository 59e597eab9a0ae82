import type { PartyType } from '@pos/domain';
import type { SqlBoolean, TableDefinition } from '../schema/table-definition.ts';
import { defineSearchTable, type SearchRow } from '../sql/index.ts';

export interface PartyTables {
  /** The columns that find and order parties. */
  parties: {
    id: string;
    type: PartyType;
    sortKey: string;
    searchText: string;
    phone: string | null;
    archived: SqlBoolean;
  };
  partySearch: SearchRow;
}

export const PARTY_TABLES: TableDefinition[] = [
  {
    name: 'parties',
    statements: [
      `CREATE TABLE parties (
        id TEXT PRIMARY KEY,
        type TEXT NOT NULL,
        sortKey TEXT NOT NULL,
        searchText TEXT NOT NULL,
        phone TEXT,
        archived INTEGER NOT NULL
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX parties_name ON parties (type, archived, sortKey, id, searchText)',
      'CREATE INDEX parties_phone ON parties (phone, type, archived) WHERE phone IS NOT NULL',
    ],
  },
  defineSearchTable('partySearch'),
];
