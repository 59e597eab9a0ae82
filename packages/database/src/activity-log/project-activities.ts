import {
  isPriceOverridden,
  type BusinessDocument,
  type ImmutableRecordBase,
  type ImmutableRecordType,
  type RecordByType,
  type RecordType,
} from '@pos/domain';
import { insertRows, type Executor } from '../sql/index.ts';
import { ACTIVITY_KINDS, type ActivityKind, type ActivityTables } from './tables.ts';

type KindFlags = Partial<Record<ActivityKind, boolean>>;

function hasCreditApproval({ approvals }: ImmutableRecordBase): boolean {
  return approvals.some(({ permission }) => permission === 'exceedCreditLimit');
}

function classifyDocument(document: BusinessDocument): KindFlags {
  const { type, lines, totals } = document;
  if (type !== 'invoice' && type !== 'quotation') return { return: type === 'return' || type === 'creditNote' };
  return {
    priceOverride: lines.some(isPriceOverridden),
    discount: totals.discountPaise > 0,
    credit: hasCreditApproval(document),
  };
}

function createRows(
  recordType: ImmutableRecordType,
  { id, createdAt, staffId }: ImmutableRecordBase,
  flags: KindFlags,
) {
  return ACTIVITY_KINDS.filter((kind) => flags[kind]).map((kind) => ({
    createdAt,
    recordId: id,
    kind,
    recordType,
    staffId,
  }));
}

const ROW_FACTORIES: { [Type in RecordType]?: (record: RecordByType[Type]) => ActivityTables['activities'][] } = {
  document: (document) => createRows('document', document, classifyDocument(document)),
  payment: (payment) =>
    createRows('payment', payment, { credit: payment.kind === 'writeOff' || hasCreditApproval(payment) }),
  stockAdjustment: (adjustment) =>
    createRows('stockAdjustment', adjustment, { stockAdjustment: adjustment.reason !== 'opening' }),
  cancellation: (cancellation) => createRows('cancellation', cancellation, { cancellation: true }),
  event: (event) => createRows('event', event, { audit: event.details.type === 'audit' }),
};

/** Runs no statement when none of `records` belongs in the log, as with an ordinary sale. */
export async function projectActivities<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  records: RecordByType[Type][],
): Promise<void> {
  const createRecordRows = ROW_FACTORIES[recordType];
  if (createRecordRows)
    await insertRows(
      executor,
      'activities',
      records.flatMap((record) => createRecordRows(record)),
    );
}
