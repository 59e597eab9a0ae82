import { BIOMETRICS_SETTING, type StaffMember } from '@pos/database';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView } from 'react-native';
import { useSession, useSetting, useShop, useStaffList } from '../../data';
import { useAndroidBack } from '../../lib/use-android-back';
import { useDisclosure } from '../../lib/use-disclosure';
import {
  BrandHeader,
  Button,
  Column,
  CONTENT_STYLE,
  Screen,
  Text,
  useIsShortScreen,
  useSuccessDismissal,
} from '../../ui';
import { ForgotPinSheet } from './forgot-pin/forgot-pin-sheet';
import { PinPad } from './pin-pad';
import { StaffPicker } from './staff-picker';
import { useBiometricPrompt } from './use-biometric-prompt';

function UnlockMethods({ staff }: { staff: StaffMember }) {
  const { t } = useTranslation('lock');
  const isTall = !useIsShortScreen();
  const signIn = useSession((session) => session.signIn);
  const forgotPinSheet = useDisclosure();
  const hasBiometrics = useSetting(BIOMETRICS_SETTING)?.staffId === staff.id;
  const biometricPrompt = useBiometricPrompt(() => signIn(staff.id));
  const biometricsKey = {
    icon: FingerprintPattern,
    label: t('biometrics.unlock'),
    onPress: () => biometricPrompt.run(staff.name),
  };
  return (
    <>
      <PinPad
        staff={staff}
        cornerKey={hasBiometrics ? biometricsKey : undefined}
        keyHeight={isTall ? 58 : undefined}
        onVerified={signIn}
      />
      <Button variant="text" label={t('forgotPin.action')} onPress={forgotPinSheet.open} />
      {forgotPinSheet.isOpen && <ForgotPinSheet staff={staff} onClose={forgotPinSheet.close} />}
    </>
  );
}

export function LockScreen() {
  const { t } = useTranslation('lock');
  const shop = useShop();
  const isTall = !useIsShortScreen();
  const staffList = useStaffList().filter((member) => member.isActive);
  const [selectedId, setSelectedId] = useState(useSession((session) => session.staffId));
  const staff = staffList.find((member) => member.id === selectedId) ?? staffList[0];
  // Without this, back would navigate the screens behind the lock.
  useAndroidBack(() => BackHandler.exitApp());
  useSuccessDismissal();

  return (
    <Screen header={null} headerColor="header">
      <BrandHeader>
        <Column paddingX="lg" paddingY={isTall ? 'xl' : 'xs'} gap="xxs">
          <Text role="heading" variant="titleLarge" color="onHeader" align="center" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text color="onHeaderVariant" align="center">
            {t('question')}
          </Text>
        </Column>
      </BrandHeader>
      {staff && (
        <ScrollView contentContainerStyle={[CONTENT_STYLE, { justifyContent: 'space-around', paddingBottom: 0 }]}>
          <StaffPicker staffList={staffList} selectedId={staff.id} onSelect={setSelectedId} />
          <UnlockMethods key={staff.id} staff={staff} />
        </ScrollView>
      )}
    </Screen>
  );
}
