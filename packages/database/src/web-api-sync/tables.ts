import type { RecordType } from '@pos/domain';
import type { Generated } from 'kysely';
import type { TableDefinition } from '../schema/table-definition.ts';

export type WebApiRecordType = Exclude<RecordType, 'credential' | 'cancellation'>;

export interface WebApiTables {
  /** The records whose rows the server has not accepted in their current state. */
  webApiOutbox: {
    /** A record that changes is queued again with a new sequence, so a reply to its old state cannot remove it. */
    sequence: Generated<number>;
    recordType: WebApiRecordType;
    id: string;
    /** The server's reason for a rejection. */
    error: string | null;
  };
}

export const WEB_API_TABLES: TableDefinition[] = [
  {
    name: 'webApiOutbox',
    statements: [
      `CREATE TABLE webApiOutbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT, recordType TEXT NOT NULL, id TEXT NOT NULL, error TEXT,
        UNIQUE (id, recordType)
      ) STRICT`,
      'CREATE INDEX webApiOutbox_pending ON webApiOutbox (recordType, sequence) WHERE error IS NULL',
      'CREATE INDEX webApiOutbox_rejected ON webApiOutbox (sequence) WHERE error IS NOT NULL',
    ],
  },
];

/** `recordType` and `id` are SQL expressions. */
function createOutboxTrigger(name: string, event: string, recordType: string, id: string, condition = 'true'): string {
  return `CREATE TRIGGER webApiOutbox_${name} AFTER ${event}
    WHEN ${condition} AND EXISTS (SELECT 1 FROM settings WHERE key = 'webApi' AND value != 'null') BEGIN
      DELETE FROM webApiOutbox WHERE recordType = ${recordType} AND id = ${id};
      INSERT INTO webApiOutbox (recordType, id) VALUES (${recordType}, ${id});
    END`;
}

/** Queue a record again when a projected value of its rows changes: stock, balance, status or cancellation. */
export const WEB_API_TRIGGERS = [
  createOutboxTrigger('stockInsert', 'INSERT ON productStock', "'product'", 'NEW.productId'),
  createOutboxTrigger('stockUpdate', 'UPDATE ON productStock', "'product'", 'NEW.productId'),
  createOutboxTrigger('balanceInsert', 'INSERT ON partyBalances', "'party'", 'NEW.partyId'),
  createOutboxTrigger(
    'balanceUpdate',
    'UPDATE ON partyBalances',
    "'party'",
    'NEW.partyId',
    'NEW.balancePaise != OLD.balancePaise',
  ),
  createOutboxTrigger('documentUpdate', 'UPDATE ON documents', "'document'", 'NEW.id'),
  createOutboxTrigger(
    'entryDelete',
    'DELETE ON ledgerEntries',
    "iif(OLD.documentId IS NULL, 'payment', 'document')",
    'coalesce(OLD.documentId, OLD.id)',
    "OLD.kind != 'opening'",
  ),
  createOutboxTrigger('expenseDelete', 'DELETE ON expenses', "'expense'", 'OLD.id'),
];
