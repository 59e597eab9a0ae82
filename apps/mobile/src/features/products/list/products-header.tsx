import { getStockValuePaise } from '@pos/database';
import { formatRupees, roundToRupee } from '@pos/domain';
import { router, useIsFocused } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Barcode from 'lucide-react-native/icons/barcode';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, usePermission } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { AppBar, Button, Column, HeaderFigure, OptionSheet, Row, SPACING } from '../../../ui';
import { SingleScanOverlay } from '../../scanning';

function StockValue() {
  const { t } = useTranslation('products');
  const { data: valuePaise } = useDatabaseQuery(['products', 'stockValue'], getStockValuePaise);
  const valueText = valuePaise === undefined ? undefined : formatRupees(roundToRupee(valuePaise));
  return <HeaderFigure variant="titleLarge" label={t('stockValue')} valueText={valueText} />;
}

function StockSummary() {
  const { t } = useTranslation('stock');
  // The sum reads every product, so it must not be refetched after each sale while another tab is open.
  const isFocused = useIsFocused();
  const canViewCosts = usePermission('viewCosts');
  return (
    <Row gap="sm" paddingX="lg" justify="space-between" style={{ paddingBottom: SPACING.md, flexWrap: 'wrap' }}>
      <Column>{isFocused && canViewCosts && <StockValue />}</Column>
      <Button
        variant="header"
        isCompact
        icon={PackagePlus}
        label={t('entry.title')}
        onPress={() => router.navigate('/stock')}
      />
    </Row>
  );
}

export function ProductsHeader({ hasProducts, onScan }: { hasProducts: boolean; onScan: (code: string) => void }) {
  const { t } = useTranslation(['products', 'common', 'scanning', 'stock']);
  const scanner = useDisclosure();
  const menu = useDisclosure();
  const menuOptions = [
    { value: '/import/products', icon: FileSpreadsheet, label: t('menu.importAndExport') },
    { value: '/product/categories', icon: Tags, label: t('category.title') },
    { value: '/labels', icon: Barcode, label: t('menu.labels') },
    { value: '/product/archived', icon: Archive, label: t('archive.title') },
    { value: '/settings/stock', icon: Settings, label: t('stock:settings.title') },
  ] as const;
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
      {menu.isOpen && (
        <OptionSheet
          title={t('menu.title')}
          options={menuOptions}
          onSelect={(path) => router.navigate(path)}
          onClose={menu.close}
        />
      )}
    </>
  );
}
