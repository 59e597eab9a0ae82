import { saveProduct } from '@pos/database';
import { getErrorDetails, type Product, type ProductFields } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import {
  ActionBar,
  AppBar,
  Button,
  FormScreen,
  FormTextField,
  useDiscardGuard,
  useSnackbar,
  useZodForm,
} from '../../../ui';
import { DetailFields } from './detail-fields';
import { PriceFields } from './price-fields';
import { getProductFormValues, productFormSchema } from './product-form';
import { StockFields } from './stock-fields';

interface ProductEditorProps {
  title: string;
  product: ProductFields & { id: string; stockMilli: number | null };
  onSaved?: (product: Product) => void;
}

export function ProductEditor({ title, product, onSaved }: ProductEditorProps) {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const form = useZodForm(productFormSchema, getProductFormValues(product));
  const { confirmationSheet, leaveScreen } = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const save = useCommand(saveProduct, {
    isErrorInline: true,
    onSuccess(savedProduct) {
      showSuccess(t('editor.saved', { name: savedProduct.name }));
      onSaved?.(savedProduct);
      leaveScreen();
    },
  });

  const footer = (
    <ActionBar error={save.error}>
      {getErrorDetails(save.error, 'priceAboveMrp') && (
        <Button variant="tonal" label={t('updateMrp')} onPress={() => form.setFocus('mrpPaise')} />
      )}
      <Button
        flex={1}
        label={t('editor.save')}
        isLoading={save.isPending}
        onPress={form.handleSubmit((fields) => save.run({ ...fields, id: product.id }))}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={<AppBar title={title} navigation="close" />} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        kind="name"
        autoFocus={product.name === ''}
      />
      <PriceFields form={form} />
      <StockFields form={form} stockMilli={product.stockMilli} />
      <DetailFields form={form} />
      {confirmationSheet}
    </FormScreen>
  );
}
