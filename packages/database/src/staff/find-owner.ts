import type { Staff } from '@pos/domain';
import { listAllRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export async function findOwner(executor: Executor): Promise<Staff | undefined> {
  return (await listAllRecords(executor, 'staff')).find((staff) => staff.role === 'owner');
}
