import type { Language } from '@pos/domain';
import { DOCUMENT_LABELS } from '@pos/formats';
import * as account from '../features/account/translations';
import * as activityLog from '../features/activity-log/translations';
import * as backup from '../features/backup/translations';
import * as backupFiles from '../features/backup-files/translations';
import * as barcodeLabels from '../features/barcode-labels/translations';
import * as dateRange from '../features/date-range/translations';
import * as dayClose from '../features/day-close/translations';
import * as documentEditor from '../features/document-editor/translations';
import * as documents from '../features/documents/translations';
import * as expenses from '../features/expenses/translations';
import * as gstReturns from '../features/gst-returns/translations';
import * as importing from '../features/importing/translations';
import * as license from '../features/license/translations';
import * as lineItems from '../features/line-items/translations';
import * as lock from '../features/lock/translations';
import * as more from '../features/more/translations';
import * as parties from '../features/parties/translations';
import * as payments from '../features/payments/translations';
import * as pos from '../features/pos/translations';
import * as printing from '../features/printing/translations';
import * as products from '../features/products/translations';
import * as receipt from '../features/receipt/translations';
import * as reminders from '../features/reminders/translations';
import * as reports from '../features/reports/translations';
import * as restore from '../features/restore/translations';
import * as scanning from '../features/scanning/translations';
import * as setup from '../features/setup/translations';
import * as sharing from '../features/sharing/translations';
import * as shop from '../features/shop/translations';
import * as staff from '../features/staff/translations';
import * as stock from '../features/stock/translations';
import * as summaries from '../features/summaries/translations';
import * as sync from '../features/sync/translations';
import * as today from '../features/today/translations';
import * as common from './translations/common';
import * as errors from './translations/errors';
import * as validation from './translations/validation';

const NAMESPACES = {
  common,
  errors,
  validation,
  labels: DOCUMENT_LABELS,
  account,
  activityLog,
  backup,
  backupFiles,
  barcodeLabels,
  dateRange,
  dayClose,
  documentEditor,
  documents,
  expenses,
  gstReturns,
  importing,
  license,
  lineItems,
  lock,
  more,
  parties,
  payments,
  pos,
  printing,
  products,
  receipt,
  reminders,
  reports,
  restore,
  scanning,
  setup,
  sharing,
  shop,
  staff,
  stock,
  summaries,
  sync,
  today,
};

export type Resources = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };

export function getResources(language: Language) {
  return Object.fromEntries(Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language]]));
}
