import { RECORD_TYPES } from '@pos/domain';
import { CHANGE_TOPICS } from '../changes.ts';
import type { Database } from '../database.ts';
import { readRecordBatches } from '../records/read-records.ts';
import { createProjectionTables } from './create-tables.ts';
import { projectRecords } from './projections.ts';
import { PROJECTION_TABLES } from './tables.ts';

/** Recreates every derived table from the records alone. */
export function rebuildProjections(database: Database): Promise<void> {
  return database.runTransaction(async ({ executor, publishChange }) => {
    for (const { name } of PROJECTION_TABLES) await executor.schema.dropTable(name).ifExists().execute();
    await createProjectionTables(executor);
    for (const recordType of RECORD_TYPES) {
      for await (const records of readRecordBatches(executor, recordType)) {
        await projectRecords(executor, recordType, records);
      }
    }
    CHANGE_TOPICS.forEach(publishChange);
  });
}
