const CASHIER_PERMISSIONS = ['sell', 'addCustomers', 'collectPayments'] as const;

const MANAGER_PERMISSIONS = [
  ...CASHIER_PERMISSIONS,
  'manageProducts',
  'manageStock',
  'manageParties',
  'managePurchases',
  'manageExpenses',
  'createReturns',
  'sendReminders',
  'viewCosts',
] as const;

/** The permissions that the owner can give to a custom role. */
export const ASSIGNABLE_PERMISSIONS = [
  ...MANAGER_PERMISSIONS,
  'overridePrices',
  'giveLargeDiscounts',
  'cancelRecords',
  'viewReports',
  'changeSettings',
  'deleteRecords',
] as const;

export type AssignablePermission = (typeof ASSIGNABLE_PERMISSIONS)[number];

export const PERMISSIONS = [
  ...ASSIGNABLE_PERMISSIONS,
  'exceedCreditLimit',
  /** Staff and roles, negative stock, filed months, restore and the cloud account. */
  'administerShop',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLES = ['owner', 'manager', 'cashier', 'custom'] as const;
export type Role = (typeof ROLES)[number];

const ROLE_PERMISSIONS = { owner: PERMISSIONS, manager: MANAGER_PERMISSIONS, cashier: CASHIER_PERMISSIONS };

interface RoleAssignment {
  role: Role;
  customPermissions: readonly Permission[];
}

export function getPermissions({ role, customPermissions }: RoleAssignment): readonly Permission[] {
  return role === 'custom' ? customPermissions : ROLE_PERMISSIONS[role];
}

/** Returns the custom permissions after one change. A purchase shows its prices, so it requires `viewCosts`. */
export function changePermission(
  staff: RoleAssignment,
  permission: AssignablePermission,
  isGranted: boolean,
): AssignablePermission[] {
  const changedPermissions = [permission];
  if (permission === 'managePurchases' && isGranted) changedPermissions.push('viewCosts');
  if (permission === 'viewCosts' && !isGranted) changedPermissions.push('managePurchases');
  return ASSIGNABLE_PERMISSIONS.filter((candidate) =>
    changedPermissions.includes(candidate) ? isGranted : getPermissions(staff).includes(candidate),
  );
}

export function hasPermission(staff: RoleAssignment & { isActive: boolean }, permission: Permission): boolean {
  return staff.isActive && getPermissions(staff).includes(permission);
}
