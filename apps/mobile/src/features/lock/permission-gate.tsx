import type { Permission } from '@pos/domain';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff, usePermission, useSession } from '../../data';
import { ActionBar, AppBar, Avatar, Button, Card, EmptyState, Row, Screen, Text } from '../../ui';
import { getFirstName, useOwnerFirstName } from './staff-names';

function AccessDeniedScreen({ permission, screenTitle }: Omit<PermissionGateProps, 'children'>) {
  const { t } = useTranslation(['lock', 'common']);
  const staff = useCurrentStaff();
  const lockApp = useSession((session) => session.lockApp);
  const ownerName = useOwnerFirstName();
  const footer = (
    <ActionBar>
      <Button variant="tonal" label={t('switchUser')} onPress={lockApp} />
      <Button flex={1} label={t('common:backToPos')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={screenTitle} />} background="background" footer={footer}>
      <EmptyState
        icon={LockKeyhole}
        title={t('denied.title', { screenTitle })}
        message={t(permission === 'administerShop' ? 'denied.ownerOnly' : 'denied.message', { ownerName })}
      >
        <Card>
          <Row gap="sm" paddingX="md" paddingY="sm">
            <Avatar name={staff.name} tone="neutral" size={36} />
            <Text variant="label">{`${getFirstName(staff.name)} · ${t(`roles.${staff.role}`)}`}</Text>
          </Row>
        </Card>
      </EmptyState>
    </Screen>
  );
}

interface PermissionGateProps {
  permission: Permission;
  screenTitle: string;
  children: ReactNode;
}

/** Wrap the whole of a gated screen, so that a deep link is gated too. */
export function PermissionGate({ permission, screenTitle, children }: PermissionGateProps) {
  return usePermission(permission) ? (
    children
  ) : (
    <AccessDeniedScreen permission={permission} screenTitle={screenTitle} />
  );
}
