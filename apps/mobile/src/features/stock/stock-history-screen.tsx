import { listStockMovements, type StockMovementCursor } from '@pos/database';
import { formatItemName, formatStock, type StockedProduct } from '@pos/domain';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceContext, usePagedQuery } from '../../data';
import { useLanguage } from '../../i18n/use-language';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  EmptyState,
  HeaderFigure,
  PagedList,
  QueryScreen,
  Row,
  Screen,
  SkeletonList,
  SPACING,
} from '../../ui';
import { PermissionGate } from '../lock';
import { ProductThumbnail, useProduct } from '../products';
import { SummaryGate } from '../summaries';
import { MovementRow } from './movement-row';
import { StockEntrySheet } from './stock-entry-sheet';

function StockHistory({ product }: { product: StockedProduct }) {
  const { t } = useTranslation(['stock', 'products']);
  const language = useLanguage();
  // The sheet keeps the stock from before its own entry.
  const [adjustedProduct, setAdjustedProduct] = useState<StockedProduct | null>(null);
  const { database } = useDeviceContext();
  const query = usePagedQuery(['products', 'stockMovements', product.id], (_, cursor: StockMovementCursor | null) =>
    listStockMovements(database, product.id, cursor),
  );
  const footer = (
    <ActionBar>
      <Button flex={1} icon={PackagePlus} label={t('history.adjust')} onPress={() => setAdjustedProduct(product)} />
    </ActionBar>
  );
  const stockText = product.stockMilli === null ? t('notCounted') : formatStock(product.stockMilli, product, language);
  const header = (
    <>
      <AppBar title={formatItemName(product, language)} subtitle={t('history.title')} />
      <Row gap="md" paddingX="lg" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
        <Column flex={1}>
          <HeaderFigure variant="titleLarge" label={t('products:inStock')} valueText={stockText} />
        </Column>
        <ProductThumbnail product={product} />
      </Row>
    </>
  );
  return (
    <Screen header={header} headerColor="header" footer={footer}>
      <PagedList
        query={query}
        keyExtractor={({ sourceId, lineIndex }) => `${sourceId} ${lineIndex}`}
        renderItem={({ item }) => <MovementRow movement={item} unit={product.unit} />}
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
      <SummaryGate title={t('history.title')} headerColor="header">
        <QueryScreen title={t('history.title')} headerColor="header" skeleton={<SkeletonList />} query={query}>
          {(product) => <StockHistory product={product} />}
        </QueryScreen>
      </SummaryGate>
    </PermissionGate>
  );
}
