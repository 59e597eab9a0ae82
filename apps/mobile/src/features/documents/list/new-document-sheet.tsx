import {
  getDraftPermission,
  getNotePermission,
  hasPermission,
  NOTE_TYPES,
  type DocumentType,
  type Permission,
} from '@pos/domain';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { useCurrentStaff } from '../../../data';
import { MenuSheet } from '../../../ui';
import { useLicenseGuard } from '../../license';
import { DOCUMENT_ICONS } from '../document-display';
import { useStartDocument } from '../use-start-document';

const MENU_TYPES: DocumentType[] = [
  'invoice',
  'quotation',
  'return',
  'creditNote',
  'purchase',
  'purchaseReturn',
  'purchaseOrder',
];

function getPermission(type: DocumentType): Permission {
  const noteType = NOTE_TYPES.find((candidate) => candidate === type);
  return noteType ? getNotePermission(noteType) : getDraftPermission(type);
}

export function NewDocumentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('documents');
  const staff = useCurrentStaff();
  const startDocument = useStartDocument();
  const guardLicense = useLicenseGuard();
  const items = [
    ...MENU_TYPES.map((type) => ({
      icon: DOCUMENT_ICONS[type],
      label: t(`types.${type}`),
      isLocked: !hasPermission(staff, getPermission(type)),
      onPress: () => startDocument({ type }),
    })),
    {
      icon: PackagePlus,
      label: t('create.lowStock'),
      description: t('create.lowStockHint'),
      isLocked: !hasPermission(staff, 'managePurchases'),
      onPress: () => guardLicense(() => router.push('/document/low-stock')),
    },
  ];
  return <MenuSheet title={t('create.title')} items={items} onClose={onClose} />;
}
