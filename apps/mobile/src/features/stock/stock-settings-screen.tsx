import { HARDWARE_SCANNER_SETTING, LOW_STOCK_NOTIFICATION_SETTING, setNegativeStockAllowed } from '@pos/database';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useAction, useCommand, useSaveSetting, useSetting, useShop } from '../../data';
import { useIsPermissionGranted, useServices } from '../../services';
import { AppBar, Banner, Button, Card, RowCard, Screen, ScrollContent, SelectRow, SwitchRow } from '../../ui';
import { PermissionGate } from '../lock';

const REMINDER_HOURS = [7, 8, 9, 10, 11, 16, 18, 20];

function NotificationSettings() {
  const { t } = useTranslation(['stock', 'scanning']);
  const { notifier, openAppSettings } = useServices();
  const setting = useSetting(LOW_STOCK_NOTIFICATION_SETTING);
  const saveSetting = useSaveSetting(LOW_STOCK_NOTIFICATION_SETTING);
  const isGranted = useIsPermissionGranted(notifier.permission, setting.isEnabled);
  const openSettings = useAction(openAppSettings);
  const hourOptions = REMINDER_HOURS.map((value) => ({
    value,
    label: t(value < 12 ? 'settings.hourAm' : 'settings.hourPm', { hour: value % 12 }),
  }));
  return (
    <>
      <RowCard>
        <SwitchRow
          paddingX="lg"
          icon={Bell}
          label={t('settings.notification')}
          description={t('settings.notificationHint')}
          value={setting.isEnabled}
          onChange={(isEnabled) => saveSetting({ ...setting, isEnabled })}
        />
        {setting.isEnabled && (
          <SelectRow
            icon={Clock}
            title={t('settings.time')}
            options={hourOptions}
            value={setting.hour}
            onChange={(hour) => saveSetting({ ...setting, hour })}
          />
        )}
      </RowCard>
      {setting.isEnabled && isGranted === false && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('settings.denied')}
          trailing={<Button variant="text" label={t('scanning:openSettings')} onPress={() => openSettings.run()} />}
        />
      )}
    </>
  );
}

export function StockSettingsScreen() {
  const { t } = useTranslation('stock');
  const { allowsNegativeStock } = useShop();
  const changeNegativeStock = useCommand(setNegativeStockAllowed);
  const hasHardwareScanner = useSetting(HARDWARE_SCANNER_SETTING);
  const saveHardwareScanner = useSaveSetting(HARDWARE_SCANNER_SETTING);
  return (
    <PermissionGate permission="changeSettings" screenTitle={t('settings.title')}>
      <Screen header={<AppBar title={t('settings.title')} />} background="background">
        <ScrollContent>
          <NotificationSettings />
          <Card>
            <SwitchRow
              paddingX="lg"
              icon={PackageMinus}
              label={t('settings.allowNegativeStock')}
              description={t('settings.allowNegativeStockHint')}
              value={allowsNegativeStock}
              onChange={changeNegativeStock.run}
            />
          </Card>
          <Card>
            <SwitchRow
              paddingX="lg"
              icon={ScanBarcode}
              label={t('settings.hardwareScanner')}
              description={t('settings.hardwareScannerHint')}
              value={hasHardwareScanner}
              onChange={saveHardwareScanner}
            />
          </Card>
        </ScrollContent>
      </Screen>
    </PermissionGate>
  );
}
