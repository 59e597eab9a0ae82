import {
  isPriceOverridden,
  type AuditEntry,
  type BusinessDocument,
  type Cancellation,
  type DocumentLine,
  type ImmutableRecordType,
  type Payment,
  type RecordByType,
  type StockAdjustment,
  type Unit,
} from '@pos/domain';
import { findRecord } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';
import type { ActivityKind } from './tables.ts';

export interface ActivityDetails {
  action:
    | AuditEntry['action']
    | `${Cancellation['targetType']}Cancelled`
    | 'priceOverridden'
    | 'discountGiven'
    | 'returnTaken'
    | 'creditLimitExceeded'
    | 'duesWrittenOff'
    | 'stockAdjusted';
  /** A document's number or a name. It is empty for a walk-in, and while a cited record has not arrived. */
  subject: string;
  documentId?: string;
  amountPaise?: number | null;
  previousPaise?: number | null;
  note?: string;
  overriddenLines?: DocumentLine[];
  stockChange?: Pick<StockAdjustment, 'stockDeltaMilli' | 'reason'> & { unit: Unit };
}

async function getPartyName(executor: Executor, partyId: string | null | undefined): Promise<string> {
  const party = partyId ? await findRecord(executor, 'party', partyId) : null;
  return party?.name ?? '';
}

function describeDocument({ id, number, lines, totals }: BusinessDocument, kind: ActivityKind): ActivityDetails {
  const fields = { subject: number, documentId: id };
  if (kind === 'priceOverride')
    return { ...fields, action: 'priceOverridden', overriddenLines: lines.filter(isPriceOverridden) };
  if (kind === 'discount') return { ...fields, action: 'discountGiven', amountPaise: totals.discountPaise };
  return {
    ...fields,
    action: kind === 'return' ? 'returnTaken' : 'creditLimitExceeded',
    amountPaise: totals.totalPaise,
  };
}

async function describePayment(
  executor: Executor,
  { kind, partyId, amountPaise, note }: Payment,
): Promise<ActivityDetails> {
  const action = kind === 'writeOff' ? 'duesWrittenOff' : 'creditLimitExceeded';
  return { action, subject: await getPartyName(executor, partyId), amountPaise, note };
}

async function describeStockAdjustment(executor: Executor, adjustment: StockAdjustment): Promise<ActivityDetails> {
  const { productId, stockDeltaMilli, reason, note } = adjustment;
  const product = await findRecord(executor, 'product', productId);
  const stockChange = product ? { stockDeltaMilli, reason, unit: product.unit } : undefined;
  return { action: 'stockAdjusted', subject: product?.name ?? '', note, stockChange };
}

async function describeTarget(executor: Executor, { targetType, targetId, documentId }: Cancellation) {
  if (targetType === 'expense') {
    const expense = await findRecord(executor, 'expense', targetId);
    return { subject: expense?.note ?? '', amountPaise: expense?.amountPaise };
  }
  if (targetType === 'payment' && !documentId) {
    const payment = await findRecord(executor, 'payment', targetId);
    return { subject: await getPartyName(executor, payment?.partyId), amountPaise: payment?.amountPaise };
  }
  const document = await findRecord(executor, 'document', documentId ?? targetId);
  const payment = document?.payments.find(({ id }) => id === targetId);
  return {
    subject: document?.number ?? '',
    documentId: document?.id,
    amountPaise: payment?.amountPaise ?? document?.totals.totalPaise,
  };
}

export async function describeActivity(
  executor: Executor,
  record: RecordByType[ImmutableRecordType],
  kind: ActivityKind,
): Promise<ActivityDetails> {
  if ('lines' in record) return describeDocument(record, kind);
  if ('partyType' in record) return describePayment(executor, record);
  if ('stockDeltaMilli' in record) return describeStockAdjustment(executor, record);
  if ('targetType' in record)
    return {
      action: `${record.targetType}Cancelled`,
      note: record.reason,
      ...(await describeTarget(executor, record)),
    };
  if ('details' in record && record.details.type === 'audit') {
    const { action, subject, previousPaise, currentPaise } = record.details;
    return { action, subject, previousPaise, amountPaise: currentPaise };
  }
  throw new Error(`Record ${record.id} has no activity of the kind "${kind}"`);
}
