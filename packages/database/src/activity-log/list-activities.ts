import type { ImmutableRecordType, RecordByType } from '@pos/domain';
import { sql } from 'kysely';
import { findRecords } from '../records/read-records.ts';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import { describeActivity, type ActivityDetails } from './describe-activity.ts';
import type { ActivityKind, ActivityTables } from './tables.ts';

type ActivityRow = ActivityTables['activities'];
export type ActivityCursor = Pick<ActivityRow, 'createdAt' | 'recordId' | 'kind'>;

export interface Activity extends ActivityRow, ActivityDetails {
  /** The staff members who entered a PIN for it. */
  approverIds: string[];
}

async function getRecordsById(executor: Executor, rows: ActivityRow[]) {
  const recordsById = new Map<string, RecordByType[ImmutableRecordType]>();
  for (const recordType of new Set(rows.map((row) => row.recordType))) {
    const ids = rows.filter((row) => row.recordType === recordType).map((row) => row.recordId);
    for (const record of await findRecords(executor, recordType, ids)) recordsById.set(record.id, record);
  }
  return recordsById;
}

async function loadActivities(executor: Executor, rows: ActivityRow[]): Promise<Activity[]> {
  const recordsById = await getRecordsById(executor, rows);
  const activities = [];
  for (const row of rows) {
    const record = recordsById.get(row.recordId);
    if (!record) throw new Error(`The activity log lists ${row.recordType} ${row.recordId}, which does not exist`);
    const approverIds = [...new Set(record.approvals.map((approval) => approval.staffId))];
    activities.push({ ...row, ...(await describeActivity(executor, record, row.kind)), approverIds });
  }
  return activities;
}

/** Lists the activity of every phone, newest first. A null field of the filter matches everything. */
export async function listActivities(
  executor: Executor,
  { kind, staffId }: { kind: ActivityKind | null; staffId: string | null },
  cursor: ActivityCursor | null,
): Promise<Page<Activity, ActivityCursor>> {
  let query = executor.selectFrom('activities').selectAll();
  if (kind) query = query.where('kind', '=', kind);
  if (staffId) query = query.where('staffId', '=', staffId);
  if (cursor)
    query = query.where(
      sql<boolean>`(createdAt, recordId, kind) < (${cursor.createdAt}, ${cursor.recordId}, ${cursor.kind})`,
    );
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('recordId', 'desc')
    .orderBy('kind', 'desc')
    .limit(PAGE_SIZE)
    .execute();

  const activities = await loadActivities(executor, rows);
  return createPage(activities, (last) => ({ createdAt: last.createdAt, recordId: last.recordId, kind: last.kind }));
}
