import { sql } from 'kysely';
import { getRecord } from '../records/read-records.ts';
import { createPage, PAGE_SIZE, type Executor, type Page } from '../sql/index.ts';
import { describeActivity, type ActivityDetails } from './describe-activity.ts';
import type { ActivityKind, ActivityTables } from './tables.ts';

type ActivityRow = ActivityTables['activities'];
export type ActivityCursor = Pick<ActivityRow, 'createdAt' | 'recordId' | 'kind'>;

export interface Activity extends ActivityRow, ActivityDetails {
  /** The staff members who entered a PIN for it. */
  approverIds: string[];
}

async function loadActivity(executor: Executor, row: ActivityRow): Promise<Activity> {
  const record = await getRecord(executor, row.recordType, row.recordId);
  const approverIds = [...new Set(record.approvals.map((approval) => approval.staffId))];
  return { ...row, ...(await describeActivity(executor, record, row.kind)), approverIds };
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

  const activities = await Promise.all(rows.map((row) => loadActivity(executor, row)));
  return createPage(activities, (last) => ({ createdAt: last.createdAt, recordId: last.recordId, kind: last.kind }));
}
