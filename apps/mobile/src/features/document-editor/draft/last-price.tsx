import { findLastBilledLine } from '@pos/database';
import { formatPercent, type BusinessDate, type DraftLine, type Party } from '@pos/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../data';
import { Banner } from '../../../ui';
import { useUnitPriceText } from '../../line-items';

function LastPriceBanner({ party, line, date }: { party: Party; line: DraftLine; date: BusinessDate }) {
  const { t } = useTranslation(['documentEditor', 'lineItems']);
  const unitPriceText = useUnitPriceText(line);
  const discountText = t('lineItems:percentOff', { percentText: formatPercent(line.discountBasisPoints) });
  const priceText = line.discountBasisPoints > 0 ? `${unitPriceText} (${discountText})` : unitPriceText;
  return <Banner tone="primary" icon={Clock} message={t(`lastPrice.${party.type}`, { priceText, date })} />;
}

/** Shows the product's price on the party's latest bill, when there is one. */
export function LastPrice({ party, productId }: { party: Party; productId: string }) {
  const { data } = useDatabaseQuery(['documents', 'lastPrice', party.id, productId], (executor) =>
    findLastBilledLine(executor, party.id, productId),
  );
  return data ? <LastPriceBanner party={party} {...data} /> : null;
}
