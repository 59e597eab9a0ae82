import { archiveCategory, type CountedCategory } from '@pos/database';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { ConfirmationSheet } from '../../../ui';
import { CategoryNameSheet } from './category-name-sheet';

/** Renames `category`, or deletes it after a confirmation. */
export function EditCategorySheet({ category, onClose }: { category: CountedCategory; onClose: () => void }) {
  const { t } = useTranslation(['products', 'common']);
  const confirmation = useDisclosure();
  const deletion = useCommand(archiveCategory, { isErrorInline: true, onSuccess: onClose });

  if (!confirmation.isOpen)
    return <CategoryNameSheet category={category} onDelete={confirmation.open} onClose={onClose} />;
  return (
    <ConfirmationSheet
      icon={Trash}
      title={t('category.deleteTitle', { name: category.name })}
      message={t('category.deleteMessage', { count: category.productCount })}
      confirmLabel={t('category.delete')}
      cancelLabel={t('common:cancel')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.run(category.id)}
      onClose={onClose}
    />
  );
}
