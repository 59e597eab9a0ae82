import { MAX_PIN_LENGTH, type Staff } from '@pos/domain';
import { findRecords, listAllRecords } from '../records/read-records.ts';
import type { Executor } from '../sql/index.ts';

export interface StaffMember extends Staff {
  pinLength: number;
}

/** Returns active and inactive staff with the owner first, then in the order of creation. */
export async function listStaff(executor: Executor): Promise<StaffMember[]> {
  const staff = await listAllRecords(executor, 'staff');
  staff.sort((left, right) => Number(right.role === 'owner') - Number(left.role === 'owner'));
  const credentials = await findRecords(
    executor,
    'credential',
    staff.map((member) => member.id),
  );
  return staff.map((member) => ({
    ...member,
    pinLength: credentials.find((credential) => credential.id === member.id)?.secretLength ?? MAX_PIN_LENGTH,
  }));
}
