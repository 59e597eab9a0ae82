import type { DocumentType } from '@pos/domain';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../ui';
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

export function NewDocumentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('documents');
  const startDocument = useStartDocument();
  const guardLicense = useLicenseGuard();
  const options = [
    ...MENU_TYPES.map((type) => ({
      icon: DOCUMENT_ICONS[type],
      label: t(`types.${type}`),
      value: () => startDocument({ type }),
    })),
    {
      icon: PackagePlus,
      label: t('create.lowStock'),
      description: t('create.lowStockHint'),
      value: () => guardLicense(() => router.push('/document/low-stock')),
    },
  ];
  return (
    <OptionSheet title={t('create.title')} options={options} onSelect={(runAction) => runAction()} onClose={onClose} />
  );
}
