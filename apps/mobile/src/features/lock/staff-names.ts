import { useStaffList } from '../../data';

export function getFirstName(name: string): string {
  return name.replace(/\s.*/, '');
}

export function useOwnerFirstName(): string {
  return getFirstName(useStaffList().find((member) => member.role === 'owner')?.name ?? '');
}

/** Returns a function that gives a staff member's name, or "" while that record has not reached this phone. */
export function useStaffName(): (staffId: string) => string {
  const staffList = useStaffList();
  return (staffId) => staffList.find(({ id }) => id === staffId)?.name ?? '';
}
