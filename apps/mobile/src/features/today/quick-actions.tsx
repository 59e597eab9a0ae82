import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Column, OptionTile, Row, SectionTitle } from '../../ui';
import { useLicenseGuard } from '../license';

export function QuickActions() {
  const { t } = useTranslation('today');
  const guardLicense = useLicenseGuard();
  const startDocument = (type: 'invoice' | 'purchase') =>
    guardLicense(() => router.navigate(`/document/new?type=${type}`));
  return (
    <Column gap="sm">
      <SectionTitle title={t('actions.title')} />
      <Row gap="sm">
        <OptionTile
          layout="stacked"
          icon={FilePlus}
          label={t('actions.invoice')}
          onPress={() => startDocument('invoice')}
        />
        <OptionTile
          layout="stacked"
          icon={HandCoins}
          label={t('actions.collect')}
          onPress={() => router.navigate('/collect')}
        />
        <OptionTile
          layout="stacked"
          icon={Truck}
          label={t('actions.purchase')}
          onPress={() => startDocument('purchase')}
        />
        <OptionTile
          layout="stacked"
          icon={Wallet}
          label={t('actions.expense')}
          onPress={() => router.navigate('/expense/new')}
        />
      </Row>
    </Column>
  );
}
