import type { BusinessDate, DocumentType, PaymentMode } from '@pos/domain';
import { defineRollup } from '../schema/define-rollup.ts';
import type { TableDefinition } from '../schema/table-definition.ts';
import { SUMMARY_TABLES, type SummaryTables } from './summaries/tables.ts';

export interface ReportTables extends SummaryTables {
  dailyDocumentTotals: { date: BusinessDate; type: DocumentType; totalPaise: number; rowCount: number };
  /** The money that customers paid, net of refunds. */
  dailyReceiptTotals: { date: BusinessDate; mode: PaymentMode; amountPaise: number; rowCount: number };
}

export const REPORT_TABLES: TableDefinition[] = [
  defineRollup({
    name: 'dailyDocumentTotals',
    keys: { date: 'TEXT', type: 'TEXT' },
    sums: ['totalPaise'],
    sources: [
      {
        table: 'documents',
        condition: 'NOT row.isCancelled',
        values: { date: 'row.date', type: 'row.type', totalPaise: 'row.totalPaise' },
        updatedColumns: ['isCancelled'],
      },
    ],
  }),
  defineRollup({
    name: 'dailyReceiptTotals',
    keys: { date: 'TEXT', mode: 'TEXT' },
    sums: ['amountPaise'],
    sources: [
      {
        table: 'ledgerEntries',
        condition: "row.partyType = 'customer' AND row.mode IS NOT NULL",
        values: { date: 'row.date', mode: 'row.mode', amountPaise: '-row.amountPaise' },
      },
    ],
  }),
  ...SUMMARY_TABLES,
];
