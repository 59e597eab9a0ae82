import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Column, OptionTile, Row, SectionTitle } from '../../ui';
import { useStartDocument } from '../documents';

export function QuickActions() {
  const { t } = useTranslation('today');
  const startDocument = useStartDocument();
  return (
    <Column gap="sm">
      <SectionTitle title={t('actions.title')} />
      <Row gap="sm">
        <OptionTile
          layout="stacked"
          icon={FilePlus}
          label={t('actions.invoice')}
          onPress={() => startDocument({ type: 'invoice' })}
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
          onPress={() => startDocument({ type: 'purchase' })}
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
