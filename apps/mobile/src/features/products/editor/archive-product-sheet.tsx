import { archiveProduct } from '@pos/database';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { ConfirmationSheet, useSnackbar } from '../../../ui';

interface ArchiveProductSheetProps {
  product: { id: string; name: string };
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveProductSheet({ product: { id, name }, onArchived, onClose }: ArchiveProductSheetProps) {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const archive = useCommand(archiveProduct, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('archive.done', { name }));
      onArchived();
    },
  });
  return (
    <ConfirmationSheet
      icon={Archive}
      title={t('archive.confirmTitle', { name })}
      message={t('archive.confirmMessage')}
      confirmLabel={t('archive.action')}
      cancelLabel={t('archive.keep')}
      isLoading={archive.isPending}
      error={archive.error}
      onConfirm={() => archive.run(id)}
      onClose={onClose}
    />
  );
}
