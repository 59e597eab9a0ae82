import type { RecordByType, RecordType } from '@pos/domain';
import { projectActivities } from '../activity-log/project-activities.ts';
import { projectCancellations } from '../cancellations/project-cancellations.ts';
import { projectDocuments } from '../documents/project-documents.ts';
import { projectEvents } from '../events/project-events.ts';
import { projectExpenses } from '../expenses/project-expenses.ts';
import { projectPayments } from '../ledger/project-payments.ts';
import { projectParties } from '../parties/project-parties.ts';
import { projectProducts } from '../products/project-products.ts';
import type { Executor } from '../sql/index.ts';
import { projectStockAdjustments } from '../stock/project-stock-adjustments.ts';

type Projections = { [Type in RecordType]?: (executor: Executor, records: RecordByType[Type][]) => Promise<void> };

// The record types that are absent have few records and are read directly.
const PROJECTIONS: Projections = {
  product: projectProducts,
  party: projectParties,
  document: projectDocuments,
  payment: projectPayments,
  stockAdjustment: projectStockAdjustments,
  expense: projectExpenses,
  cancellation: projectCancellations,
  event: projectEvents,
};

/** Updates the derived tables in the transaction that writes `records`. The result is the same for any arrival order. */
export async function projectRecords<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  records: RecordByType[Type][],
): Promise<void> {
  await PROJECTIONS[recordType]?.(executor, records);
  await projectActivities(executor, recordType, records);
}
