import { PRINTER_SETTING } from '@pos/database';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../data';
import { ListRow } from '../../../ui';

export function PrinterRow() {
  const { t } = useTranslation('printing');
  return (
    <ListRow
      icon={Printer}
      title={t('setup.title')}
      valueText={useSetting(PRINTER_SETTING)?.name ?? t('setup.notSetUp')}
      hasChevron
      onPress={() => router.navigate('/settings/printer')}
    />
  );
}
