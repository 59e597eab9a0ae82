import { formatState } from '@pos/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff, useSession, useShop } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  Avatar,
  BrandHeader,
  Button,
  Column,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowCard,
  Screen,
  ScrollContent,
  SPACING,
  Text,
} from '../../ui';
import { LicenseRow } from '../license';
import { LanguageRow, ThemeRow } from './appearance-rows';

function ShopHeader() {
  const { t } = useTranslation('more');
  const shop = useShop();
  const language = useLanguage();
  return (
    <BrandHeader>
      <Row gap="md" paddingY="md" style={{ paddingLeft: SPACING.lg, paddingRight: SPACING.xs }}>
        <IconTile icon={Store} size={48} />
        <Column flex={1}>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
            {shop.name}
          </Text>
          <Text variant="bodySmall" color="onHeaderVariant">
            {shop.gstin ? `GSTIN ${shop.gstin}` : formatState(shop.stateCode, language)}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          size={20}
          color="onHeader"
          label={t('editShop')}
          onPress={() => router.navigate('/settings/shop')}
        />
      </Row>
    </BrandHeader>
  );
}

function CurrentStaffRow() {
  const { t } = useTranslation('lock');
  const staff = useCurrentStaff();
  const lockApp = useSession((session) => session.lockApp);
  return (
    <ListRow
      leading={<Avatar name={staff.name} />}
      title={staff.name}
      subtitle={t(`roles.${staff.role}`)}
      trailing={<Button variant="text" label={t('switchUser')} onPress={lockApp} />}
    />
  );
}

export function MoreScreen() {
  return (
    <Screen header={null} headerColor="header" background="background">
      <ShopHeader />
      <ScrollContent>
        <RowCard>
          <LicenseRow />
        </RowCard>
        <RowCard>
          <LanguageRow />
          <ThemeRow />
        </RowCard>
        <RowCard>
          <CurrentStaffRow />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
