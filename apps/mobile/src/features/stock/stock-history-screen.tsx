import { listStockMovements, type StockMovement, type StockMovementCursor } from '@pos/database';
import { formatDate, formatItemName, formatQuantityWithUnit, formatStock, type StockedProduct } from '@pos/domain';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  QueryScreen,
  Screen,
  SectionHeader,
  Text,
} from '../../ui';
import { PermissionGate } from '../lock';
import { useProduct } from '../products';
import { StockEntrySheet } from './stock-entry-sheet';

function MovementRow({ movement, product }: { movement: StockMovement; product: StockedProduct }) {
  const { t } = useTranslation('stock');
  const language = useLanguage();
  const { kind, date, documentNumber, description, stockDeltaMilli, stockMilli, sourceId } = movement;
  const deltaText = formatQuantityWithUnit(Math.abs(stockDeltaMilli), product.unit, language);
  return (
    <ListRow
      title={[t(`kinds.${kind}`), documentNumber].filter(Boolean).join(' · ')}
      subtitle={[formatDate(date, language), description].filter(Boolean).join(' · ')}
      trailing={
        <>
          <Text variant="bodyLarge" color={stockDeltaMilli > 0 ? 'success' : 'onSurface'} isNumeric>
            {(stockDeltaMilli < 0 ? '−' : '+') + deltaText}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isNumeric>
            {t('history.balance', { stockText: formatQuantityWithUnit(stockMilli, product.unit, language) })}
          </Text>
        </>
      }
      onPress={documentNumber === null ? undefined : () => router.navigate(`/document/${sourceId}`)}
    />
  );
}

function StockHistory({ product }: { product: StockedProduct }) {
  const { t } = useTranslation(['stock', 'products']);
  const language = useLanguage();
  // The sheet keeps the stock from before its own entry.
  const [adjustedProduct, setAdjustedProduct] = useState<StockedProduct | null>(null);
  const query = usePagedQuery(
    ['products', 'stockMovements', product.id],
    (executor, cursor: StockMovementCursor | null) => listStockMovements(executor, product.id, cursor),
  );
  const footer = (
    <ActionBar>
      <Button flex={1} icon={PackagePlus} label={t('history.adjust')} onPress={() => setAdjustedProduct(product)} />
    </ActionBar>
  );
  return (
    <Screen header={<AppBar title={t('history.title')} subtitle={formatItemName(product, language)} />} footer={footer}>
      <SectionHeader
        title={t('products:inStock')}
        trailingText={
          product.stockMilli === null ? t('notCounted') : formatStock(product.stockMilli, product, language)
        }
      />
      <PagedList
        query={query}
        keyExtractor={({ sourceId, lineIndex }) => `${sourceId} ${lineIndex}`}
        renderItem={({ item }) => <MovementRow movement={item} product={product} />}
        emptyState={
          <EmptyState icon={PackagePlus} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
        }
      />
      {adjustedProduct && <StockEntrySheet product={adjustedProduct} onClose={() => setAdjustedProduct(null)} />}
    </Screen>
  );
}

export function StockHistoryScreen({ productId }: { productId: string }) {
  const { t } = useTranslation('stock');
  const query = useProduct(productId);
  return (
    <PermissionGate permission="manageStock" screenTitle={t('history.title')}>
      <QueryScreen title={t('history.title')} query={query}>
        {(product) => <StockHistory product={product} />}
      </QueryScreen>
    </PermissionGate>
  );
}
