import { DomainError, getCancellationId, type Cancellation } from '@pos/domain';
import type { Command } from '../commands/index.ts';
import { findRecord } from '../records/read-records.ts';

export interface CancelInput {
  id: string;
  reason: string;
}

/** Throws `alreadyCancelled`. */
export async function assertNotCancelled({ executor }: Command, targetId: string): Promise<void> {
  if (await findRecord(executor, 'cancellation', getCancellationId(targetId)))
    throw new DomainError({ code: 'alreadyCancelled' });
}

export async function appendCancellation(
  command: Command,
  targetType: Cancellation['targetType'],
  { id: targetId, reason }: CancelInput,
  documentId: string | null = null,
): Promise<void> {
  await command.appendRecord('cancellation', {
    id: getCancellationId(targetId),
    targetType,
    targetId,
    documentId,
    date: command.today,
    reason,
  });
}
