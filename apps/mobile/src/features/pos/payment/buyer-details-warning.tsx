import { BUYER_DETAILS_THRESHOLD_PAISE, lacksBuyerDetails } from '@pos/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../data';
import { Banner } from '../../../ui';
import { useCart } from '../cart/cart-provider';

export function BuyerDetailsWarning() {
  const { t } = useTranslation('pos');
  const shop = useShop();
  const party = useCart((state) => state.customer);
  const totals = useCart((state) => state.totals);
  if (!lacksBuyerDetails({ type: 'invoice', shop, party, totals, deliveryAddress: '' })) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('payment.buyerDetails', { thresholdPaise: BUYER_DETAILS_THRESHOLD_PAISE })}
    />
  );
}
