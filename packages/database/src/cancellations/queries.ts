import { getCancellationId } from '@pos/domain';
import { findRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

/** A pulled cancellation can arrive before its target, so each projection asks for it. */
export async function findCancelledIds(executor: Executor, targetIds: readonly string[]): Promise<Set<string>> {
  const cancellations = await findRecords(executor, 'cancellation', targetIds.map(getCancellationId));
  return new Set(cancellations.map((cancellation) => cancellation.targetId));
}

export async function omitCancelled<Target extends { id: string }>(
  executor: Executor,
  targets: readonly Target[],
): Promise<Target[]> {
  const cancelledIds = await findCancelledIds(
    executor,
    targets.map((target) => target.id),
  );
  return targets.filter((target) => !cancelledIds.has(target.id));
}
