import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet, PickerField, useFormField } from '../../../ui';
import { CategoryNameSheet } from '../categories/category-name-sheet';
import { useCategories } from '../product-queries';
import type { ProductForm } from './product-form';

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
      {openSheet === 'create' && <CategoryNameSheet onSaved={onChange} onClose={closeSheet} />}
    </>
  );
}
