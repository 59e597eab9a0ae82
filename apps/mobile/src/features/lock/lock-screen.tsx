import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView } from 'react-native';
import { useSession, useShop, useStaffList } from '../../data';
import { useAndroidBack } from '../../lib/use-android-back';
import { BrandHeader, Column, CONTENT_STYLE, Screen, Text, useIsShortScreen } from '../../ui';
import { PinPad } from './pin-pad';
import { StaffPicker } from './staff-picker';

export function LockScreen() {
  const { t } = useTranslation('lock');
  const shop = useShop();
  const isTall = !useIsShortScreen();
  const signIn = useSession((session) => session.signIn);
  const staffList = useStaffList().filter((member) => member.isActive);
  const [selectedId, setSelectedId] = useState(useSession((session) => session.staffId));
  const staff = staffList.find((member) => member.id === selectedId) ?? staffList[0];
  // Without this, back would navigate the screens behind the lock.
  useAndroidBack(() => BackHandler.exitApp());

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
        <ScrollView contentContainerStyle={[CONTENT_STYLE, { justifyContent: 'space-around' }]}>
          <StaffPicker staffList={staffList} selectedId={staff.id} onSelect={setSelectedId} />
          <PinPad key={staff.id} staff={staff} keyHeight={isTall ? 64 : undefined} onVerified={signIn} />
        </ScrollView>
      )}
    </Screen>
  );
}
