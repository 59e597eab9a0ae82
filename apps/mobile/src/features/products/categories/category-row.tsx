import { archiveCategory, moveCategoryUp, type CountedCategory } from '@pos/database';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { Column, ConfirmationSheet, IconButton, ListRow, Row, SPACING } from '../../../ui';
import { CategoryNameSheet } from './category-name-sheet';

export function CategoryRow({ category, isFirst }: { category: CountedCategory; isFirst: boolean }) {
  const { t } = useTranslation(['products', 'common']);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const move = useCommand(moveCategoryUp);
  const deletion = useCommand(archiveCategory, { isErrorInline: true });
  const { id, name, productCount } = category;
  return (
    <Row style={{ paddingRight: SPACING.xs }}>
      <Column flex={1}>
        <ListRow
          title={name}
          subtitle={t('productCount', { count: productCount })}
          onPress={() => setOpenSheet('rename')}
        />
      </Column>
      {!isFirst && (
        <IconButton
          icon={ArrowUp}
          size={20}
          color="primary"
          label={t('category.moveUp', { name })}
          onPress={() => move.run(id)}
        />
      )}
      {openSheet === 'rename' && (
        <CategoryNameSheet category={category} onDelete={() => setOpenSheet('delete')} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          icon={Trash}
          title={t('category.deleteTitle', { name })}
          message={t('category.deleteMessage', { count: productCount })}
          confirmLabel={t('category.delete')}
          cancelLabel={t('common:cancel')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.run(id)}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
