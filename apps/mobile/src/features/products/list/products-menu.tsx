import { hasPermission, type Permission } from '@pos/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Barcode from 'lucide-react-native/icons/barcode';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff } from '../../../data';
import { MenuSheet } from '../../../ui';

export function ProductsMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['products', 'stock']);
  const staff = useCurrentStaff();
  const createLink = (path: string, permission: Permission = 'manageProducts') => ({
    isLocked: !hasPermission(staff, permission),
    onPress: () => router.navigate(path),
  });
  const items = [
    { icon: FileSpreadsheet, label: t('menu.importAndExport'), ...createLink('/import/products') },
    { icon: Tags, label: t('category.title'), ...createLink('/product/categories') },
    { icon: Barcode, label: t('menu.labels'), ...createLink('/labels') },
    { icon: Archive, label: t('archive.title'), ...createLink('/product/archived') },
    { icon: Settings, label: t('stock:settings.title'), ...createLink('/settings/stock', 'changeSettings') },
  ];
  return <MenuSheet title={t('menu.title')} items={items} onClose={onClose} />;
}
