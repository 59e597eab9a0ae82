import type { BusinessDate, DocumentType, GstRegistration, SupplyClass, TaxAmounts } from '@pos/domain';
import type { SqlBoolean, TableDefinition } from '../../schema/table-definition.ts';
import { LINE_SUMMARIES } from './line-summaries.ts';
import { defineSummaryTable } from './line-summary.ts';

export interface SummaryTables {
  /** One row: the last `sequence` of `documentRecords` that the summaries include. */
  summaryCursor: { sequence: number };
  /** The documents that affect a balance and that the summaries include. The amounts of a note are negative. */
  reportDocuments: TaxAmounts & {
    date: BusinessDate;
    id: string;
    type: DocumentType;
    isSale: SqlBoolean;
    isCancelled: SqlBoolean;
    number: string;
    sequenceNumber: number;
    partyName: string | null;
    gstin: string | null;
    supplierBillNumber: string | null;
    supplierBillDate: BusinessDate | null;
    /** The shop's registration when it made the document. */
    registration: GstRegistration;
    placeOfSupplyStateCode: string;
    isIntraState: SqlBoolean;
    supplyClass: SupplyClass;
  };
  /** The rows of `documentLines` that moved stock, ordered by product. As an index, it took a sixth of a sale's time. */
  stockLines: {
    productId: string;
    date: BusinessDate;
    createdAt: number;
    documentId: string;
    lineIndex: number;
    stockDeltaMilli: number;
  };
  salesByRate: TaxAmounts & {
    period: BusinessDate;
    gstRateBasisPoints: number;
    costPaise: number;
    uncostedPaise: number;
  };
}

/** A sale writes none of these tables. New documents are added when the app is idle, and before the tables are read. */
export const SUMMARY_TABLES: TableDefinition[] = [
  {
    name: 'summaryCursor',
    statements: [
      'CREATE TABLE summaryCursor (sequence INTEGER NOT NULL) STRICT',
      'INSERT INTO summaryCursor VALUES (0)',
    ],
  },
  {
    name: 'reportDocuments',
    statements: [
      `CREATE TABLE reportDocuments (
        date TEXT NOT NULL,
        id TEXT NOT NULL,
        type TEXT NOT NULL,
        isSale INTEGER NOT NULL,
        isCancelled INTEGER NOT NULL,
        number TEXT NOT NULL,
        sequenceNumber INTEGER NOT NULL,
        partyName TEXT,
        gstin TEXT,
        supplierBillNumber TEXT,
        supplierBillDate TEXT,
        registration TEXT NOT NULL,
        placeOfSupplyStateCode TEXT NOT NULL,
        isIntraState INTEGER NOT NULL,
        supplyClass TEXT NOT NULL,
        taxablePaise INTEGER NOT NULL,
        cgstPaise INTEGER NOT NULL,
        sgstPaise INTEGER NOT NULL,
        igstPaise INTEGER NOT NULL,
        totalPaise INTEGER NOT NULL,
        PRIMARY KEY (date, id)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX reportDocuments_purchase ON reportDocuments (isSale, date, id) WHERE isSale = 0',
      `CREATE TRIGGER reportDocuments_cancel AFTER UPDATE OF isCancelled ON documents BEGIN
        UPDATE reportDocuments SET isCancelled = NEW.isCancelled WHERE date = NEW.date AND id = NEW.id;
      END`,
    ],
  },
  {
    name: 'stockLines',
    statements: [
      `CREATE TABLE stockLines (
        productId TEXT NOT NULL, date TEXT NOT NULL, createdAt INTEGER NOT NULL,
        documentId TEXT NOT NULL, lineIndex INTEGER NOT NULL, stockDeltaMilli INTEGER NOT NULL,
        PRIMARY KEY (productId, date, createdAt, documentId, lineIndex)
      ) STRICT, WITHOUT ROWID`,
      `CREATE TRIGGER stockLines_delete AFTER DELETE ON documentLines BEGIN
        DELETE FROM stockLines WHERE (productId, date, createdAt, documentId, lineIndex)
          = (OLD.productId, OLD.date, OLD.createdAt, OLD.documentId, OLD.lineIndex);
      END`,
    ],
  },
  ...LINE_SUMMARIES.map(defineSummaryTable),
];
