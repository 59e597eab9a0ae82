import type { Staff } from '@pos/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useStaffList } from '../../data';
import {
  ActionBar,
  AppBar,
  Avatar,
  Button,
  Column,
  EmptyState,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../ui';
import { GatedRow, PermissionGate } from '../lock';

function StaffSection({ title, staffList }: { title: string; staffList: Staff[] }) {
  const { t } = useTranslation(['staff', 'lock']);
  if (staffList.length === 0) return null;

  function describeRole({ role, customPermissions }: Pick<Staff, 'role' | 'customPermissions'>): string {
    const summary =
      role === 'custom' ? t('permissionCount', { count: customPermissions.length }) : t(`roleSummaries.${role}`);
    return `${t(`lock:roles.${role}`)} · ${summary}`;
  }

  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      <RowCard>
        {staffList.map(({ id, name, role, customPermissions, isActive }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} tone={isActive ? 'primary' : 'neutral'} />}
            title={name}
            subtitle={describeRole({ role, customPermissions })}
            hasChevron
            onPress={() => router.navigate(`/settings/staff/${id}`)}
          />
        ))}
      </RowCard>
    </Column>
  );
}

export function StaffListScreen() {
  const { t } = useTranslation('staff');
  const staffList = useStaffList();
  const footer = (
    <ActionBar>
      <Button flex={1} icon={Plus} label={t('add')} onPress={() => router.navigate('/settings/staff/new')} />
    </ActionBar>
  );
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <Screen header={<AppBar title={t('title')} />} background="background" footer={footer}>
        <ScrollContent>
          <StaffSection title={t('active')} staffList={staffList.filter((member) => member.isActive)} />
          <StaffSection title={t('inactive')} staffList={staffList.filter((member) => !member.isActive)} />
          {staffList.length === 1 && <EmptyState icon={UserPlus} title={t('aloneTitle')} message={t('aloneMessage')} />}
        </ScrollContent>
      </Screen>
    </PermissionGate>
  );
}

export function StaffRow() {
  const { t } = useTranslation('staff');
  const activeCount = useStaffList().filter((member) => member.isActive).length;
  return (
    <GatedRow
      permission="administerShop"
      icon={UserCog}
      title={t('title')}
      valueText={t('personCount', { count: activeCount })}
      onPress={() => router.navigate('/settings/staff')}
    />
  );
}
