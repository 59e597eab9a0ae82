import { BUYER_DETAILS_THRESHOLD_PAISE, lacksBuyerDetails } from '@pos/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { Banner } from '../../../ui';
import type { DraftEditor } from './use-draft';

export function BuyerDetailsWarning({ editor: { draft, resolved } }: { editor: DraftEditor }) {
  const { t } = useTranslation('documentEditor');
  const shop = useShop();
  if (!lacksBuyerDetails({ ...draft, ...resolved, shop })) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('buyerDetails', { thresholdPaise: BUYER_DETAILS_THRESHOLD_PAISE })}
    />
  );
}
