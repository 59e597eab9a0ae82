import { saveProduct } from '@pos/database';
import { getErrorDetails, type Product } from '@pos/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Barcode from 'lucide-react-native/icons/barcode';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import {
  ActionBar,
  AppBar,
  Banner,
  Button,
  FormScreen,
  FormTextField,
  useDiscardGuard,
  useSnackbar,
  useZodForm,
} from '../../../ui';
import { ArchiveProductSheet } from './archive-product-sheet';
import { BarcodeField } from './barcode-field';
import { DetailFields } from './detail-fields';
import { PhotoFields } from './photo-fields';
import { PriceFields } from './price-fields';
import { getProductFormValues, productFormSchema, type EditedProduct, type ProductFormValues } from './product-form';
import { StockFields } from './stock-fields';
import { UnitFields } from './unit-fields';
import { useProductPhotos } from './use-product-photos';

interface ProductEditorProps {
  product: EditedProduct;
  status: 'new' | 'active' | 'archived';
  /** The input of an editor that Android ended while the camera was open. */
  recoveredValues?: Partial<ProductFormValues>;
  onSaved?: (product: Product) => void;
}

export function ProductEditor({ product, status, recoveredValues, onSaved }: ProductEditorProps) {
  const { t } = useTranslation('products');
  const { showSuccess } = useSnackbar();
  const form = useZodForm(productFormSchema, { ...getProductFormValues(product), ...recoveredValues });
  const { control } = form;
  const isService = useWatch({ control, name: 'isService' });
  const photos = useProductPhotos(form, product);
  const archiveSheet = useDisclosure();
  const hasUnsavedChanges = useFormState({ control }).isDirty || recoveredValues !== undefined;
  const { confirmationSheet, leaveScreen } = useDiscardGuard(hasUnsavedChanges);
  const [destination, setDestination] = useState<'back' | 'labels'>('back');
  // The labels screen can give the product a barcode, which a later save of this form would erase.
  const replaceWithLabels = () => router.replace({ pathname: '/labels', params: { productId: product.id } });
  const save = useCommand(saveProduct, {
    isErrorInline: true,
    onSuccess(savedProduct) {
      photos.markSaved(savedProduct.images);
      showSuccess(t('editor.saved', { name: savedProduct.name }));
      onSaved?.(savedProduct);
      leaveScreen(destination === 'labels' ? replaceWithLabels : undefined);
    },
  });

  function submitForm(nextDestination: typeof destination) {
    setDestination(nextDestination);
    void form.handleSubmit((fields) => save.run({ ...fields, id: product.id }))();
  }

  function editMrp() {
    save.clearError();
    form.setFocus('mrpPaise');
  }

  const addPendingPhotos = useEffectEvent(() => recoveredValues && photos.addPhotos('pending'));
  useEffect(() => addPendingPhotos(), []);

  const header = (
    <AppBar
      title={t(status === 'new' ? 'editor.createTitle' : 'editor.editTitle')}
      navigation="close"
      actions={status === 'active' ? [{ icon: Archive, label: t('archive.action'), onPress: archiveSheet.open }] : []}
    />
  );
  const isAboveMrp = getErrorDetails(save.error, 'priceAboveMrp') !== null;
  const footer = (
    <ActionBar error={save.error}>
      {isAboveMrp && <Button variant="tonal" label={t('updateMrp')} onPress={editMrp} />}
      {!isAboveMrp && status === 'active' && (
        <Button
          variant="tonal"
          icon={Barcode}
          label={t('editor.labels')}
          onPress={hasUnsavedChanges ? () => submitForm('labels') : replaceWithLabels}
        />
      )}
      <Button
        flex={1}
        label={t(status === 'archived' ? 'archive.restore' : 'editor.save')}
        isLoading={save.isPending || photos.isAdding}
        onPress={() => submitForm('back')}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={header} footer={footer}>
      {status === 'archived' && <Banner tone="neutral" icon={Archive} message={t('archive.notice')} />}
      <PhotoFields form={form} product={product} photos={photos} />
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        kind="name"
        autoFocus={product.name === ''}
      />
      <BarcodeField form={form} />
      <PriceFields form={form} autoFocus={status === 'new' && product.name !== ''} />
      {!isService && <StockFields form={form} product={product} />}
      <UnitFields form={form} tracksStock={product.stockMilli !== null} />
      <DetailFields form={form} />
      {archiveSheet.isOpen && (
        <ArchiveProductSheet product={product} onArchived={() => leaveScreen()} onClose={archiveSheet.close} />
      )}
      {confirmationSheet}
    </FormScreen>
  );
}
