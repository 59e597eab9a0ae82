import type { BusinessDate, ShopEvent } from '@pos/domain';
import { ACTIVITY_TABLES, type ActivityTables } from '../activity-log/tables.ts';
import type { TableDefinition } from '../schema/table-definition.ts';

export interface EventTables extends ActivityTables {
  events: {
    id: string;
    type: ShopEvent['details']['type'];
    date: BusinessDate;
    createdAt: number;
    deviceId: string;
    /** Set on a reminder. */
    partyId: string | null;
    /** Set on a day close. */
    closeNumber: number | null;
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
        closeNumber INTEGER,
        PRIMARY KEY (type, createdAt, id)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX events_party ON events (partyId, createdAt) WHERE partyId IS NOT NULL',
      'CREATE INDEX events_dayClose ON events (deviceId, closeNumber) WHERE closeNumber IS NOT NULL',
    ],
  },
  ...ACTIVITY_TABLES,
];
