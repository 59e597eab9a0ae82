import { archiveProduct } from '@pos/database';
import { formatItemName } from '@pos/domain';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { useLanguage } from '../../../i18n/use-language';
import { ConfirmationSheet, useSnackbar } from '../../../ui';
import type { EditedProduct } from './product-form';

interface ArchiveProductSheetProps {
  product: EditedProduct;
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveProductSheet({ product, onArchived, onClose }: ArchiveProductSheetProps) {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const name = formatItemName(product, useLanguage());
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
      onConfirm={() => archive.run(product.id)}
      onClose={onClose}
    />
  );
}
