import { formatState } from '@pos/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hash from 'lucide-react-native/icons/hash';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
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
import { ActivityLogRow } from '../activity-log';
import { BackupSettingsRow } from '../backup';
import { LabelsRow } from '../barcode-labels';
import { DayCloseRow } from '../day-close';
import { LicenseSettingsRow } from '../license';
import { GatedRow, GatedTile, LockSettingsRow } from '../lock';
import { PrinterRow } from '../printing';
import { BillSettingsRow } from '../receipt';
import { RemindersRow } from '../reminders';
import { StaffRow } from '../staff';
import { SyncSettingsRow } from '../sync';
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
  const { t } = useTranslation(['more', 'documents', 'stock']);
  return (
    <Screen header={null} headerColor="header" background="background">
      <ShopHeader />
      <ScrollContent>
        <Row gap="sm">
          <GatedTile
            permission="viewReports"
            icon={ChartColumn}
            label={t('reports')}
            onPress={() => router.navigate('/reports')}
          />
          <GatedTile
            permission="managePurchases"
            icon={Truck}
            label={t('purchases')}
            onPress={() => router.navigate('/documents?type=purchase')}
          />
          <GatedTile
            permission="manageExpenses"
            icon={Wallet}
            label={t('expenses')}
            onPress={() => router.navigate('/expenses')}
          />
        </Row>
        <RowCard>
          <CurrentStaffRow />
        </RowCard>
        <RowCard>
          <PrinterRow />
          <BackupSettingsRow />
          <SyncSettingsRow />
          <LicenseSettingsRow />
        </RowCard>
        <RowCard>
          <DayCloseRow />
          <RemindersRow />
          <LabelsRow />
        </RowCard>
        <RowCard>
          <StaffRow />
          <LockSettingsRow />
          <ActivityLogRow />
        </RowCard>
        <RowCard>
          <BillSettingsRow />
          <GatedRow
            permission="changeSettings"
            icon={Hash}
            title={t('documents:numbering.title')}
            onPress={() => router.navigate('/settings/numbering')}
          />
          <GatedRow
            permission="administerShop"
            icon={CalendarCheck}
            title={t('documents:filedMonths.title')}
            onPress={() => router.navigate('/settings/filed-months')}
          />
          <GatedRow
            permission="changeSettings"
            icon={Package}
            title={t('stock:settings.title')}
            onPress={() => router.navigate('/settings/stock')}
          />
        </RowCard>
        <RowCard>
          <LanguageRow />
          <ThemeRow />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
