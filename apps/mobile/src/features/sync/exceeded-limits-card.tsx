import { listOverReturnedBills, listOversoldProducts } from '@pos/database';
import { router } from 'expo-router';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePermission, useShop, useToday } from '../../data';
import { IconTile, ListRow, RowCard } from '../../ui';

/** Shows the owner what two offline phones each allowed, but which exceeds a limit together. */
export function ExceededLimitsCard() {
  const { t } = useTranslation('sync');
  const today = useToday();
  const { allowsNegativeStock } = useShop();
  const isOwner = usePermission('administerShop');
  const productsQuery = useDatabaseQuery(['products', 'oversold'], listOversoldProducts);
  const billsQuery = useDatabaseQuery(['documents', 'overReturned', today], (executor) =>
    listOverReturnedBills(executor, today),
  );
  const products = allowsNegativeStock ? [] : (productsQuery.data ?? []);
  const bills = billsQuery.data ?? [];
  if (!isOwner || products.length + bills.length === 0) return null;

  return (
    <RowCard>
      {products.map(({ id, name, stockMilli }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={PackageMinus} tone="error" />}
          title={t('exceeded.stock', { name, stockMilli })}
          subtitle={t('exceeded.stockHint')}
          hasChevron
          onPress={() => router.navigate(`/stock/${id}`)}
        />
      ))}
      {bills.map(({ id, number }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={Undo2} tone="error" />}
          title={t('exceeded.returns', { number })}
          subtitle={t('exceeded.returnsHint')}
          hasChevron
          onPress={() => router.navigate(`/document/${id}`)}
        />
      ))}
    </RowCard>
  );
}
