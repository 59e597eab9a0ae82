import { APP_LOCK_SETTING, updateAppLock } from '@pos/database';
import { LOCK_TIMEOUT_MINUTES } from '@pos/domain';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useCommand, useCurrentStaff, usePermission, useSession, useSetting } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  Banner,
  Button,
  ListRow,
  RowCard,
  Screen,
  ScrollContent,
  SectionTitle,
  SelectRow,
  SwitchRow,
} from '../../../ui';
import { useOwnerFirstName } from '../staff-names';
import { BiometricsRow } from './biometrics-row';
import { ChangePinSheet } from './change-pin-sheet';
import { RecoveryCodeSheet } from './recovery-code-sheet';

function useFormatTimeout(): (minutes: number) => string {
  const { t } = useTranslation('lock');
  return (minutes) => (minutes === 0 ? t('settings.immediately') : t('settings.afterMinutes', { count: minutes }));
}

function PhoneSettings() {
  const { t } = useTranslation('lock');
  const appLock = useSetting(APP_LOCK_SETTING);
  const update = useCommand(updateAppLock);
  const canChangeSettings = usePermission('changeSettings');
  const ownerName = useOwnerFirstName();
  const formatTimeout = useFormatTimeout();
  const timeoutOptions = LOCK_TIMEOUT_MINUTES.map((value) => ({ value, label: formatTimeout(value) }));
  return (
    <>
      <SectionTitle title={t('settings.thisPhone')} />
      <RowCard>
        <SelectRow
          icon={Timer}
          title={t('settings.timeout')}
          options={timeoutOptions}
          value={appLock.timeoutMinutes}
          onChange={(timeoutMinutes) => update.run({ timeoutMinutes })}
        />
        <BiometricsRow />
        <SwitchRow
          paddingX="lg"
          icon={EyeOff}
          label={t('settings.hideInAppSwitcher')}
          description={t('settings.hideInAppSwitcherHint')}
          value={appLock.isHiddenInAppSwitcher}
          onChange={(isHiddenInAppSwitcher) => update.run({ isHiddenInAppSwitcher })}
        />
      </RowCard>
      {!canChangeSettings && (
        <Banner tone="neutral" icon={LockKeyhole} message={t('settings.needsApproval', { ownerName })} />
      )}
    </>
  );
}

/** Open to every role, because each person changes their own PIN here. */
export function LockSettingsScreen() {
  const { t } = useTranslation('lock');
  const staff = useCurrentStaff();
  const lockApp = useSession((session) => session.lockApp);
  const pinSheet = useDisclosure();
  const recoveryCodeSheet = useDisclosure();
  const footer = (
    <ActionBar>
      <Button flex={1} icon={LockKeyhole} label={t('settings.lockNow')} onPress={lockApp} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('settings.title')} />} background="background" footer={footer}>
      <ScrollContent>
        <SectionTitle title={staff.name} />
        <RowCard>
          <ListRow icon={KeyRound} title={t('changePin')} hasChevron onPress={pinSheet.open} />
          {staff.role === 'owner' && (
            <ListRow
              icon={LifeBuoy}
              title={t('newCode.title')}
              subtitle={t('newCode.hint')}
              hasChevron
              onPress={recoveryCodeSheet.open}
            />
          )}
        </RowCard>
        <PhoneSettings />
      </ScrollContent>
      {pinSheet.isOpen && <ChangePinSheet staff={staff} onClose={pinSheet.close} />}
      {recoveryCodeSheet.isOpen && <RecoveryCodeSheet onClose={recoveryCodeSheet.close} />}
    </Screen>
  );
}

export function LockSettingsRow() {
  const { t } = useTranslation('lock');
  const formatTimeout = useFormatTimeout();
  const { timeoutMinutes } = useSetting(APP_LOCK_SETTING);
  return (
    <ListRow
      icon={LockKeyhole}
      title={t('settings.title')}
      valueText={formatTimeout(timeoutMinutes)}
      hasChevron
      onPress={() => router.navigate('/settings/lock')}
    />
  );
}
