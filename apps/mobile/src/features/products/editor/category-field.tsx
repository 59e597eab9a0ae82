import { createCategory } from '@pos/database';
import { nameSchema } from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand } from '../../../data';
import { BottomSheet, Button, FormTextField, OptionSheet, PickerField, useFormField, useZodForm } from '../../../ui';
import { useCategories } from '../product-queries';
import type { ProductForm } from './product-form';

const categoryFormSchema = z.object({ name: nameSchema });

function NewCategorySheet({ onCreated, onClose }: { onCreated: (categoryId: string) => void; onClose: () => void }) {
  const { t } = useTranslation(['products', 'common']);
  const { control, handleSubmit } = useZodForm(categoryFormSchema, { name: '' });
  const create = useCommand(createCategory, {
    isErrorInline: true,
    onSuccess(category) {
      onCreated(category.id);
      onClose();
    },
  });
  const submitForm = handleSubmit(create.run);
  return (
    <BottomSheet
      title={t('category.create')}
      onClose={onClose}
      error={create.error}
      footer={<Button label={t('common:add')} isLoading={create.isPending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={t('category.name')} autoFocus onSubmit={submitForm} />
    </BottomSheet>
  );
}

export function CategoryField({ form }: { form: ProductForm }) {
  const { t } = useTranslation('products');
  const { value, onChange } = useFormField({ control: form.control, name: 'categoryId' });
  const [openSheet, setOpenSheet] = useState<'select' | 'create' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const options = [
    { value: null, label: t('category.none') },
    ...useCategories().map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <PickerField
        label={t('category.label')}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setOpenSheet('select')}
      />
      {openSheet === 'select' && (
        <OptionSheet
          title={t('category.label')}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={closeSheet}
          footer={
            <Button variant="tonal" icon={Plus} label={t('category.create')} onPress={() => setOpenSheet('create')} />
          }
        />
      )}
      {openSheet === 'create' && <NewCategorySheet onCreated={onChange} onClose={closeSheet} />}
    </>
  );
}
