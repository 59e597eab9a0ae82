import type { Payment } from '@pos/domain';
import { omitCancelled } from '../cancellations/queries.ts';
import type { Executor } from '../sql/index.ts';
import { createPaymentEntry } from './create-entries.ts';
import { insertLedgerEntries } from './write-entries.ts';

export async function projectPayments(executor: Executor, payments: Payment[]): Promise<void> {
  const activePayments = await omitCancelled(executor, payments);
  await insertLedgerEntries(executor, activePayments.map(createPaymentEntry));
}
