import type { BusinessDate, DocumentStatus, DocumentType, TaxAmounts, Unit, ZeroRateType } from '@pos/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { SqlBoolean, TableDefinition } from '../schema/table-definition.ts';

export interface DocumentTables {
  documents: {
    id: string;
    type: DocumentType;
    number: string;
    seriesLetter: string;
    financialYear: string;
    sequenceNumber: number;
    date: BusinessDate;
    createdAt: number;
    /** The document's date when it has no due date. */
    dueDate: BusinessDate;
    partyId: string | null;
    partyName: string | null;
    citedDocumentId: string | null;
    sourceDocumentId: string | null;
    replacesDocumentId: string | null;
    /** The supplier's bill number of a purchase, in lower case. */
    supplierBillKey: string | null;
    totalPaise: number;
    outstandingPaise: Generated<number>;
    isCancelled: SqlBoolean;
    isConverted: Generated<SqlBoolean>;
    status: GeneratedAlways<DocumentStatus>;
  };
  /** The lines of documents that affect a balance and are not cancelled. Only `stockDeltaMilli` is signed. */
  documentLines: TaxAmounts & {
    documentId: string;
    lineIndex: number;
    documentType: DocumentType;
    date: BusinessDate;
    createdAt: number;
    productId: string | null;
    hsn: string | null;
    unit: Unit;
    quantityMilli: number;
    /** The quantity in the product's stock unit. */
    stockQuantityMilli: number;
    stockDeltaMilli: number;
    gstRateBasisPoints: number;
    /** Null unless the rate is zero. */
    zeroRateType: ZeroRateType | null;
    costPaise: number | null;
  };
}

// A walk-in's paid sale writes none of the partial indexes.
export const DOCUMENT_TABLES: TableDefinition[] = [
  {
    name: 'documents',
    statements: [
      `CREATE TABLE documents (
        id TEXT PRIMARY KEY,
        type TEXT NOT NULL,
        number TEXT NOT NULL,
        seriesLetter TEXT NOT NULL,
        financialYear TEXT NOT NULL,
        sequenceNumber INTEGER NOT NULL,
        date TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        dueDate TEXT NOT NULL,
        partyId TEXT,
        partyName TEXT,
        citedDocumentId TEXT,
        sourceDocumentId TEXT,
        replacesDocumentId TEXT,
        supplierBillKey TEXT,
        totalPaise INTEGER NOT NULL,
        outstandingPaise INTEGER NOT NULL DEFAULT 0,
        isCancelled INTEGER NOT NULL,
        isConverted INTEGER NOT NULL DEFAULT 0,
        status TEXT AS (CASE
          WHEN isCancelled THEN 'cancelled'
          WHEN isConverted THEN 'converted'
          WHEN type NOT IN ('invoice', 'purchase') THEN 'final'
          WHEN outstandingPaise = 0 THEN 'paid'
          WHEN outstandingPaise < totalPaise THEN 'partPaid'
          ELSE 'final'
        END)
      ) STRICT, WITHOUT ROWID`,
      'CREATE INDEX documents_date ON documents (date, createdAt, id, partyId)',
      'CREATE INDEX documents_series ON documents (type, seriesLetter, financialYear, sequenceNumber)',
      'CREATE INDEX documents_cited ON documents (citedDocumentId) WHERE citedDocumentId IS NOT NULL',
      'CREATE INDEX documents_source ON documents (sourceDocumentId) WHERE sourceDocumentId IS NOT NULL',
      'CREATE INDEX documents_replaced ON documents (replacesDocumentId) WHERE replacesDocumentId IS NOT NULL',
      'CREATE INDEX documents_supplierBill ON documents (supplierBillKey, partyId) WHERE supplierBillKey IS NOT NULL',
      "CREATE INDEX documents_type ON documents (type, date, createdAt, id) WHERE type != 'invoice'",
      'CREATE INDEX documents_open ON documents (date, createdAt, id, dueDate, type, outstandingPaise) WHERE outstandingPaise > 0',
      "CREATE INDEX documents_partPaid ON documents (date, createdAt, id) WHERE status = 'partPaid'",
      'CREATE INDEX documents_due ON documents (dueDate, date, createdAt, id) WHERE outstandingPaise > 0',
      'CREATE INDEX documents_cancelled ON documents (date, createdAt, id, partyId) WHERE isCancelled',
      'CREATE INDEX documents_converted ON documents (date, createdAt, id) WHERE isConverted',
      'CREATE INDEX documents_party ON documents (partyId, date, createdAt, id, type) WHERE partyId IS NOT NULL',
    ],
  },
  {
    name: 'documentLines',
    statements: [
      `CREATE TABLE documentLines (
        documentId TEXT NOT NULL,
        lineIndex INTEGER NOT NULL,
        documentType TEXT NOT NULL,
        date TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        productId TEXT,
        hsn TEXT,
        unit TEXT NOT NULL,
        quantityMilli INTEGER NOT NULL,
        stockQuantityMilli INTEGER NOT NULL,
        stockDeltaMilli INTEGER NOT NULL,
        gstRateBasisPoints INTEGER NOT NULL,
        zeroRateType TEXT,
        taxablePaise INTEGER NOT NULL,
        cgstPaise INTEGER NOT NULL,
        sgstPaise INTEGER NOT NULL,
        igstPaise INTEGER NOT NULL,
        totalPaise INTEGER NOT NULL,
        costPaise INTEGER,
        PRIMARY KEY (documentId, lineIndex)
      ) STRICT, WITHOUT ROWID`,
      `CREATE INDEX documentLines_purchase ON documentLines (
        productId, date, createdAt, documentId, lineIndex, costPaise, stockQuantityMilli
      ) WHERE documentType = 'purchase'`,
    ],
  },
];
