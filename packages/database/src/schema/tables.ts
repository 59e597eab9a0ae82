import { CART_TABLES, type CartTables } from '../carts/tables.ts';
import { DOCUMENT_TABLES, type DocumentTables } from '../documents/tables.ts';
import { DRAFT_TABLES, type DraftTables } from '../drafts/tables.ts';
import { EVENT_TABLES, type EventTables } from '../events/tables.ts';
import { EXPENSE_TABLES, type ExpenseTables } from '../expenses/tables.ts';
import { LEDGER_TABLES, type LedgerTables } from '../ledger/tables.ts';
import { PARTY_TABLES, type PartyTables } from '../parties/tables.ts';
import { PRODUCT_TABLES, type ProductTables } from '../products/tables.ts';
import type { RecordTables } from '../records/tables.ts';
import { REPORT_TABLES, type ReportTables } from '../reports/tables.ts';
import { SETTING_TABLES, type SettingTables } from '../settings/tables.ts';
import { STOCK_TABLES, type StockTables } from '../stock/tables.ts';
import { WEB_API_TABLES, type WebApiTables } from '../web-api-sync/tables.ts';

export interface Tables
  extends
    RecordTables,
    CartTables,
    DocumentTables,
    DraftTables,
    EventTables,
    ExpenseTables,
    LedgerTables,
    PartyTables,
    ProductTables,
    ReportTables,
    SettingTables,
    StockTables,
    WebApiTables {}

/** This phone's own state, which does not replicate. */
export const DEVICE_TABLES = [...SETTING_TABLES, ...CART_TABLES, ...DRAFT_TABLES, ...WEB_API_TABLES];

/** Tables derived from the records. Each is listed after the tables that it has triggers on. */
export const PROJECTION_TABLES = [
  ...PRODUCT_TABLES,
  ...PARTY_TABLES,
  ...DOCUMENT_TABLES,
  ...STOCK_TABLES,
  ...LEDGER_TABLES,
  ...EXPENSE_TABLES,
  ...EVENT_TABLES,
  ...REPORT_TABLES,
];
