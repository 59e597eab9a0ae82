import { getRecord, updateStaff } from '@pos/database';
import type { Staff } from '@pos/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import {
  AppBar,
  Banner,
  Column,
  ListRow,
  QueryScreen,
  RowCard,
  Screen,
  ScrollContent,
  SkeletonCards,
  SwitchRow,
  useSnackbar,
} from '../../ui';
import { ChangePinSheet, PermissionGate } from '../lock';
import { RoleFields } from './role-fields';
import { RenameStaffSheet } from './rename-staff-sheet';

function ActiveSwitch({ staff }: { staff: Staff }) {
  const { t } = useTranslation('staff');
  const { showSuccess } = useSnackbar();
  const update = useCommand(updateStaff, {
    onSuccess: ({ name, isActive }) => showSuccess(t(isActive ? 'added' : 'deactivated', { name })),
  });
  return (
    <Column paddingY="xs">
      <SwitchRow
        paddingX="lg"
        icon={LockKeyholeOpen}
        label={t('active')}
        description={t('activeHint')}
        value={staff.isActive}
        onChange={(isActive) => update.run({ id: staff.id, isActive })}
      />
    </Column>
  );
}

/** Each change is saved at once. */
function StaffEditor({ staff }: { staff: Staff }) {
  const { t } = useTranslation(['staff', 'lock']);
  const { showSuccess } = useSnackbar();
  const { id, name, role, customPermissions } = staff;
  const renameSheet = useDisclosure();
  const pinSheet = useDisclosure();
  const update = useCommand(updateStaff, { onSuccess: () => showSuccess(t('permissionsSaved')) });
  const header = (
    <AppBar
      title={name}
      subtitle={t('title')}
      actions={[{ icon: Pencil, label: t('rename'), onPress: renameSheet.open }]}
    />
  );
  return (
    <Screen header={header} background="background">
      <ScrollContent>
        <RowCard>
          <ListRow icon={KeyRound} title={t('lock:changePin')} hasChevron onPress={pinSheet.open} />
          {role !== 'owner' && <ActiveSwitch staff={staff} />}
        </RowCard>
        {role === 'owner' ? (
          <Banner tone="primary" icon={ShieldCheck} message={t('ownerNote')} />
        ) : (
          <RoleFields value={{ role, customPermissions }} onChange={(selection) => update.run({ id, ...selection })} />
        )}
      </ScrollContent>
      {renameSheet.isOpen && <RenameStaffSheet staff={staff} onClose={renameSheet.close} />}
      {pinSheet.isOpen && <ChangePinSheet staff={staff} onClose={pinSheet.close} />}
    </Screen>
  );
}

export function StaffMemberScreen({ staffId }: { staffId: string }) {
  const { t } = useTranslation('staff');
  const query = useDatabaseQuery(['staff', 'detail', staffId], (executor) => getRecord(executor, 'staff', staffId));
  return (
    <PermissionGate permission="administerShop" screenTitle={t('title')}>
      <QueryScreen
        title={t('title')}
        background="background"
        skeleton={<SkeletonCards heights={[130, 48, 200]} />}
        query={query}
      >
        {(staff) => <StaffEditor staff={staff} />}
      </QueryScreen>
    </PermissionGate>
  );
}
