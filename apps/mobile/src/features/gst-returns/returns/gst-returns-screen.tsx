import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { AppBar, Button, EmptyState, Screen } from '../../../ui';
import { ReportGate } from '../../reports';
import { CompositionTurnover } from './composition-turnover';
import { RegularReturns } from './regular-returns';

function NoReturns() {
  const { t } = useTranslation('gstReturns');
  return (
    <Screen header={<AppBar title={t('title')} />}>
      <EmptyState icon={Landmark} title={t('unregistered.title')} message={t('unregistered.message')}>
        <Button variant="tonal" label={t('unregistered.openShop')} onPress={() => router.navigate('/settings/shop')} />
      </EmptyState>
    </Screen>
  );
}

const SCREENS = { regular: RegularReturns, composition: CompositionTurnover, unregistered: NoReturns };

export function GstReturnsScreen() {
  const { t } = useTranslation('gstReturns');
  const RegistrationScreen = SCREENS[useShop().registration];
  return (
    <ReportGate title={t('title')}>
      <RegistrationScreen />
    </ReportGate>
  );
}
