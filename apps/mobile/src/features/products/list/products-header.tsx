import { getStockValuePaise } from '@pos/database';
import { formatRupees, roundToRupee } from '@pos/domain';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePermission } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { AppBar, Button, Column, HeaderFigure, Row, SPACING } from '../../../ui';
import { SingleScanOverlay } from '../../scanning';
import { ProductsMenu } from './products-menu';

function StockValue() {
  const { t } = useTranslation('products');
  const { data: valuePaise } = useDatabaseQuery(['products', 'stockValue'], getStockValuePaise);
  const valueText = valuePaise === undefined ? undefined : formatRupees(roundToRupee(valuePaise));
  return <HeaderFigure variant="titleLarge" label={t('stockValue')} valueText={valueText} />;
}

function StockSummary() {
  const { t } = useTranslation('stock');
  const canViewCosts = usePermission('viewCosts');
  const canManageStock = usePermission('manageStock');
  return (
    <Row gap="sm" paddingX="lg" justify="space-between" style={{ paddingBottom: SPACING.md, flexWrap: 'wrap' }}>
      <Column>{canViewCosts && <StockValue />}</Column>
      <Button
        variant="header"
        isCompact
        icon={canManageStock ? PackagePlus : LockKeyhole}
        label={t('entry.title')}
        onPress={() => router.navigate('/stock')}
      />
    </Row>
  );
}

export function ProductsHeader({ hasProducts, onScan }: { hasProducts: boolean; onScan: (code: string) => void }) {
  const { t } = useTranslation(['products', 'common', 'scanning']);
  const scanner = useDisclosure();
  const menu = useDisclosure();

  return (
    <>
      <AppBar
        title={t('common:tabs.products')}
        navigation="none"
        actions={[
          { icon: ScanBarcode, label: t('scanning:scanBarcode'), onPress: scanner.open },
          { icon: EllipsisVertical, label: t('menu.title'), onPress: menu.open },
        ]}
      />
      {hasProducts && <StockSummary />}
      {scanner.isOpen && <SingleScanOverlay onCode={onScan} onClose={scanner.close} />}
      {menu.isOpen && <ProductsMenu onClose={menu.close} />}
    </>
  );
}
