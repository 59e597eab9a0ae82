import type { StaffMember } from '@pos/database';
import { hasPermission, type Permission } from '@pos/domain';
import { useStore } from 'zustand';
import { useConnection } from './connection';
import type { Session } from './session-store';
import { useStaffList } from './shop-state';

export function useSession<Value>(selectValue: (session: Session) => Value): Value {
  return useStore(useConnection().sessionStore, selectValue);
}

export function useCurrentStaff(): StaffMember {
  const staffId = useSession((session) => session.staffId);
  const staff = useStaffList().find((member) => member.id === staffId);
  if (!staff) throw new Error('useCurrentStaff requires a signed-in staff member');
  return staff;
}

/** For showing a lock or hiding a figure. Commands check permissions themselves. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentStaff(), permission);
}
