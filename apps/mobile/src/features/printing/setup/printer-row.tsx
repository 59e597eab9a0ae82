import { PRINTER_SETTING } from '@pos/database';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../data';
import { GatedRow } from '../../lock';

export function PrinterRow() {
  const { t } = useTranslation('printing');
  return (
    <GatedRow
      permission="changeSettings"
      icon={Printer}
      title={t('setup.title')}
      valueText={useSetting(PRINTER_SETTING)?.name ?? t('setup.notSetUp')}
      onPress={() => router.navigate('/settings/printer')}
    />
  );
}
