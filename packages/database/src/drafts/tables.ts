import type { TableDefinition } from '../schema/table-definition.ts';

export interface DraftTables {
  drafts: {
    id: string;

    sourceDocumentId: string | null;
    replacesDocumentId: string | null;
    updatedAt: number;
    /** A `DocumentDraft` as JSON. */
    data: string;
  };
}

export const DRAFT_TABLES: TableDefinition[] = [
  {
    name: 'drafts',
    statements: [
      `CREATE TABLE drafts (
        id TEXT PRIMARY KEY,
        sourceDocumentId TEXT,
        replacesDocumentId TEXT,
        updatedAt INTEGER NOT NULL,
        data TEXT NOT NULL
      ) STRICT`,
    ],
  },
];
