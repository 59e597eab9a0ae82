import { setNegativeStockAllowed } from '@pos/database';
import type { ProductChange } from '@pos/domain';
import Info from 'lucide-react-native/icons/info';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { useTranslation } from 'react-i18next';
import { useCommand, usePermission, useShop } from '../../../data';
import { Banner, Button } from '../../../ui';

export function ProductNextSteps({ changes }: { changes: ProductChange[] }) {
  const { t } = useTranslation(['importing', 'stock']);
  const { allowsNegativeStock } = useShop();
  const isOwner = usePermission('administerShop');
  const allowNegativeStock = useCommand(setNegativeStockAllowed);
  const blockedCount = allowsNegativeStock ? 0 : changes.filter(({ stockMilli }) => (stockMilli ?? 0) < 0).length;
  const unpricedCount = changes.filter(({ fields }) => fields.salePricePaise === null).length;
  return (
    <>
      {unpricedCount > 0 && (
        <Banner tone="neutral" icon={Info} message={t('products.unpriced', { count: unpricedCount })} />
      )}
      {blockedCount > 0 && (
        <Banner tone="warning" icon={PackageMinus} message={t('products.negativeStock', { count: blockedCount })} />
      )}
      {blockedCount > 0 && isOwner && (
        <Button
          variant="tonal"
          isCompact
          label={t('stock:settings.allowNegativeStock')}
          isLoading={allowNegativeStock.isPending}
          onPress={() => allowNegativeStock.run(true)}
        />
      )}
    </>
  );
}
