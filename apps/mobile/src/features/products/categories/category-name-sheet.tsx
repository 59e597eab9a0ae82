import { createCategory, renameCategory, type CommandContext } from '@pos/database';
import { nameSchema, type Category } from '@pos/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand } from '../../../data';
import { BottomSheet, Button, FormTextField, Row, useZodForm } from '../../../ui';

const categoryFormSchema = z.object({ name: nameSchema });

interface CategoryNameSheetProps {
  /** Omit it to create a category. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function CategoryNameSheet({ category, onSaved, onDelete, onClose }: CategoryNameSheetProps) {
  const { t } = useTranslation(['products', 'common']);
  const { control, handleSubmit } = useZodForm(categoryFormSchema, { name: category?.name ?? '' });
  const saveCategory = (context: CommandContext, { name }: { name: string }) =>
    category ? renameCategory(context, { id: category.id, name }) : createCategory(context, { name });
  const save = useCommand(saveCategory, {
    isErrorInline: true,
    onSuccess(savedCategory) {
      onSaved?.(savedCategory.id);
      onClose();
    },
  });
  const submitForm = handleSubmit(save.run);

  const footer = (
    <Row gap="sm">
      {onDelete && <Button variant="destructiveTonal" icon={Trash} label={t('category.delete')} onPress={onDelete} />}
      <Button
        flex={1}
        label={t(category ? 'common:save' : 'common:add')}
        isLoading={save.isPending}
        onPress={submitForm}
      />
    </Row>
  );
  return (
    <BottomSheet
      title={t(category ? 'category.edit' : 'category.create')}
      hasUnsavedChanges={useFormState({ control }).isDirty}
      onClose={onClose}
      error={save.error}
      footer={footer}
    >
      <FormTextField control={control} name="name" label={t('category.name')} autoFocus onSubmit={submitForm} />
    </BottomSheet>
  );
}
