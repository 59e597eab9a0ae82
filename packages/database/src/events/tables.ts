import type { BusinessDate, ShopEvent } from '@pos/domain';
import type { TableDefinition } from '../schema/table-definition.ts';

export interface EventTables {
  events: {
    id: string;
    type: ShopEvent['details']['type'];
    date: BusinessDate;
    createdAt: number;
    deviceId: string;
    /** Set on a reminder. */
    partyId: string | null;
  };
}

export const EVENT_TABLES: TableDefinition[] = [
  {
    name: 'events',
    statements: [
      `CREATE TABLE events (
        type TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        id TEXT NOT NULL,
        date TEXT NOT NULL,
        deviceId TEXT NOT NULL,
        partyId TEXT,
        PRIMARY KEY (type, createdAt, id)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX events_party ON events (partyId, createdAt) WHERE partyId IS NOT NULL',
    ],
  },
];
