import type { ImmutableRecordType } from '@pos/domain';
import type { TableDefinition } from '../schema/table-definition.ts';

export const ACTIVITY_KINDS = [
  'cancellation',
  'priceOverride',
  'discount',
  'return',
  'credit',
  'stockAdjustment',
  'audit',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export interface ActivityTables {
  /** An index of the records that the activity log shows, with a row for each kind that a record has. */
  activities: {
    createdAt: number;
    recordId: string;
    kind: ActivityKind;
    recordType: ImmutableRecordType;
    staffId: string;
  };
}

export const ACTIVITY_TABLES: TableDefinition[] = [
  {
    name: 'activities',
    statements: [
      `CREATE TABLE activities (
        createdAt INTEGER NOT NULL,
        recordId TEXT NOT NULL,
        kind TEXT NOT NULL,
        recordType TEXT NOT NULL,
        staffId TEXT NOT NULL,
        PRIMARY KEY (createdAt, recordId, kind)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX activities_kind ON activities (kind, createdAt, recordId)',
      "CREATE INDEX activities_cancellation ON activities (recordId) WHERE recordType = 'cancellation'",
      // When two phones cancel one document, replication replaces one phone's cancellation with the other's.
      `CREATE TRIGGER activities_replace BEFORE INSERT ON activities WHEN NEW.recordType = 'cancellation' BEGIN
        DELETE FROM activities WHERE recordType = 'cancellation' AND recordId = NEW.recordId;
      END`,
      'CREATE INDEX activities_staff ON activities (staffId, createdAt, recordId, kind)',
      'CREATE INDEX activities_staffKind ON activities (staffId, kind, createdAt, recordId)',
    ],
  },
];
