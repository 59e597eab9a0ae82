import { getBusinessDate, type BusinessDate } from '@pos/domain';
import { runCommand, type CommandContext } from '../commands/index.ts';
import { findRecord } from '../records/read-records.ts';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import type { WebApiRecordType } from './tables.ts';

export interface RejectedRecord {
  sequence: number;
  recordType: WebApiRecordType;
  /** The record's number or name. */
  label: string | null;
  date: BusinessDate | null;
  reason: string;
}

async function describeRecord(executor: Executor, recordType: WebApiRecordType, id: string) {
  const record: { id: string; number?: string; name?: string; date?: BusinessDate; createdAt?: number } | null =
    await findRecord(executor, recordType, id);
  const creationDate = record?.createdAt === undefined ? null : getBusinessDate(record.createdAt);
  return { label: record?.number ?? record?.name ?? null, date: record?.date ?? creationDate };
}

export async function listRejectedRecords(
  executor: Executor,
  afterSequence: number | null = null,
): Promise<Page<RejectedRecord, number>> {
  const rows = await executor
    .selectFrom('webApiOutbox')
    .selectAll()
    .where('error', 'is not', null)
    .where('sequence', '>', afterSequence ?? 0)
    .orderBy('sequence')
    .limit(PAGE_SIZE)
    .execute();
  const records = await Promise.all(
    rows.map(async ({ sequence, recordType, id, error }) => ({
      sequence,
      recordType,
      ...(await describeRecord(executor, recordType, id)),
      reason: error ?? '',
    })),
  );
  return createPage(records, (record) => record.sequence);
}

export function retryRejectedRecords(context: CommandContext): Promise<void> {
  return runCommand(context, 'administerShop', async ({ executor, publishChange }) => {
    await executor.updateTable('webApiOutbox').set({ error: null }).where('error', 'is not', null).execute();
    publishChange('sync');
  });
}
