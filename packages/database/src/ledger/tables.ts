import type { BusinessDate, DocumentType, PartyType, PaymentKind, PaymentMode } from '@pos/domain';
import { defineRollup } from '../schema/define-rollup.ts';
import type { TableDefinition } from '../schema/table-definition.ts';

/** An opening balance, a document or a payment that is not cancelled. */
export interface LedgerEntryRow {
  id: string;
  /** Null for a walk-in. */
  partyId: string | null;
  partyType: PartyType;
  settlementId: string;
  kind: 'opening' | DocumentType | PaymentKind;
  date: BusinessDate;
  createdAt: number;
  dueDate: BusinessDate | null;
  /** The signed change of the balance. */
  amountPaise: number;
  mode: PaymentMode | null;
  /** The document that is this entry, or that embeds this payment. */
  documentId: string | null;
  staffId: string | null;
  deviceId: string | null;
}

export interface LedgerTables {
  ledgerEntries: LedgerEntryRow;
  /** The entries of one `settlementId`, when their sum `amountPaise` is positive. */
  debits: Pick<
    LedgerEntryRow,
    'settlementId' | 'partyId' | 'partyType' | 'date' | 'dueDate' | 'documentId' | 'amountPaise'
  > & {
    /** What remains of `amountPaise` after the party's uncited credits. */
    outstandingPaise: number;
  };
  partyBalances: { partyId: string; balancePaise: number; outstandingPaise: number; rowCount: number };
  dueTotals: { partyType: PartyType; dueDate: BusinessDate; outstandingPaise: number; rowCount: number };
}

export const LEDGER_TABLES: TableDefinition[] = [
  {
    name: 'ledgerEntries',
    statements: [
      `CREATE TABLE ledgerEntries (
        id TEXT PRIMARY KEY,
        partyId TEXT,
        partyType TEXT NOT NULL,
        settlementId TEXT NOT NULL,
        kind TEXT NOT NULL,
        date TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        dueDate TEXT,
        amountPaise INTEGER NOT NULL,
        mode TEXT,
        documentId TEXT,
        staffId TEXT,
        deviceId TEXT
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX ledgerEntries_settlement ON ledgerEntries (settlementId)',
      'CREATE INDEX ledgerEntries_party ON ledgerEntries (partyId, date, createdAt, id) WHERE partyId IS NOT NULL',
    ],
  },
  {
    name: 'debits',
    statements: [
      `CREATE TABLE debits (
        settlementId TEXT PRIMARY KEY,
        partyId TEXT,
        partyType TEXT NOT NULL,
        date TEXT NOT NULL,
        dueDate TEXT,
        documentId TEXT,
        amountPaise INTEGER NOT NULL,
        outstandingPaise INTEGER NOT NULL
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX debits_party ON debits (partyId, date, settlementId)',
      'CREATE INDEX debits_due ON debits (partyType, dueDate, partyId) WHERE outstandingPaise > 0',
      'CREATE INDEX debits_open ON debits (partyId, dueDate, outstandingPaise, partyType, date) WHERE outstandingPaise > 0',
      `CREATE TRIGGER documentOutstanding_insert AFTER INSERT ON debits WHEN NEW.outstandingPaise > 0 BEGIN
        UPDATE documents SET outstandingPaise = NEW.outstandingPaise WHERE id = NEW.documentId;
      END`,
      `CREATE TRIGGER documentOutstanding_update AFTER UPDATE ON debits BEGIN
        UPDATE documents SET outstandingPaise = NEW.outstandingPaise WHERE id = NEW.documentId;
      END`,
      `CREATE TRIGGER documentOutstanding_delete AFTER DELETE ON debits WHEN OLD.outstandingPaise > 0 BEGIN
        UPDATE documents SET outstandingPaise = 0 WHERE id = OLD.documentId;
      END`,
    ],
  },
  defineRollup({
    name: 'partyBalances',
    keys: { partyId: 'TEXT' },
    sums: ['balancePaise', 'outstandingPaise'],
    indexedSums: ['balancePaise'],
    sources: [
      // Gives a party without entries a row, so that the index lists every party.
      { table: 'parties', values: { partyId: 'row.id', balancePaise: '0', outstandingPaise: '0' } },
      {
        table: 'ledgerEntries',
        condition: 'row.partyId IS NOT NULL',
        values: { partyId: 'row.partyId', balancePaise: 'row.amountPaise', outstandingPaise: '0' },
      },
      {
        table: 'debits',
        condition: 'row.partyId IS NOT NULL AND row.outstandingPaise > 0',
        values: { partyId: 'row.partyId', balancePaise: '0', outstandingPaise: 'row.outstandingPaise' },
        updatedColumns: ['outstandingPaise'],
      },
    ],
  }),
  defineRollup({
    name: 'dueTotals',
    keys: { partyType: 'TEXT', dueDate: 'TEXT' },
    sums: ['outstandingPaise'],
    sources: [
      {
        table: 'debits',
        condition: 'row.dueDate IS NOT NULL AND row.outstandingPaise > 0',
        values: { partyType: 'row.partyType', dueDate: 'row.dueDate', outstandingPaise: 'row.outstandingPaise' },
        updatedColumns: ['outstandingPaise'],
      },
    ],
  }),
];
