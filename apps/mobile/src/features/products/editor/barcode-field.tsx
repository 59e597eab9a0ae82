import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../lib/use-disclosure';
import { FormTextField, IconButton } from '../../../ui';
import { SingleScanOverlay } from '../../scanning';
import type { ProductForm } from './product-form';

export function BarcodeField({ form: { control, setValue } }: { form: ProductForm }) {
  const { t } = useTranslation(['products', 'scanning']);
  const scanner = useDisclosure();
  return (
    <>
      <FormTextField
        control={control}
        name="barcode"
        label={t('editor.barcode')}
        kind="code"
        trailing={
          <IconButton icon={ScanBarcode} color="primary" label={t('scanning:scanBarcode')} onPress={scanner.open} />
        }
      />
      {scanner.isOpen && (
        <SingleScanOverlay
          onCode={(code) => setValue('barcode', code, { shouldDirty: true, shouldValidate: true })}
          onClose={scanner.close}
        />
      )}
    </>
  );
}
