import type { StaffFields } from '@pos/database';
import { ASSIGNABLE_PERMISSIONS, changePermission, getPermissions } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, OptionTile, Row, RowCard, SectionTitle, SwitchRow } from '../../ui';
import { PERMISSION_DISPLAY, PERMISSION_GROUPS } from './permission-groups';

const ASSIGNABLE_ROLES = ['cashier', 'manager', 'custom'] as const;

export type RoleSelection = Pick<StaffFields, 'role' | 'customPermissions'>;

/** Shows what the role allows. Changing one permission turns a fixed role into a custom one. */
export function RoleFields({ value, onChange }: { value: RoleSelection; onChange: (value: RoleSelection) => void }) {
  const { t } = useTranslation(['staff', 'lock']);
  const grantedPermissions = ASSIGNABLE_PERMISSIONS.filter((permission) => getPermissions(value).includes(permission));

  function selectRole(role: RoleSelection['role']) {
    if (role !== value.role) onChange({ role, customPermissions: role === 'custom' ? grantedPermissions : [] });
  }

  return (
    <>
      <Column gap="sm">
        <SectionTitle title={t('role')} />
        <Row role="radiogroup" aria-label={t('role')} gap="sm">
          {ASSIGNABLE_ROLES.map((role) => (
            <OptionTile
              key={role}
              label={t(`lock:roles.${role}`)}
              isSelected={role === value.role}
              onPress={() => selectRole(role)}
            />
          ))}
        </Row>
      </Column>
      {PERMISSION_GROUPS.map((group) => (
        <Column key={group} gap="sm">
          <SectionTitle title={t(`groups.${group}`)} />
          <RowCard>
            {ASSIGNABLE_PERMISSIONS.filter((permission) => PERMISSION_DISPLAY[permission].group === group).map(
              (permission) => (
                <SwitchRow
                  key={permission}
                  paddingX="lg"
                  icon={PERMISSION_DISPLAY[permission].icon}
                  label={t(`lock:permissions.${permission}`)}
                  value={grantedPermissions.includes(permission)}
                  onChange={(isGranted) =>
                    onChange({ role: 'custom', customPermissions: changePermission(value, permission, isGranted) })
                  }
                />
              ),
            )}
          </RowCard>
        </Column>
      ))}
    </>
  );
}
