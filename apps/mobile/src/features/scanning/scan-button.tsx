import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { Button, type ButtonProps } from '../../ui';
import { ContinuousScanOverlay, type ScanProps } from './continuous-scan-overlay';

/** Scans products one after another. An unknown code opens the product editor, and the new product is then reported. */
export function ScanButton({ onProduct, ...buttonProps }: ScanProps & Pick<ButtonProps, 'flex' | 'isCompact'>) {
  const { t } = useTranslation('scanning');
  const scanner = useDisclosure();
  return (
    <>
      <Button variant="tonal" icon={ScanBarcode} label={t('scan')} onPress={scanner.open} {...buttonProps} />
      {scanner.isOpen && <ContinuousScanOverlay onProduct={onProduct} onClose={scanner.close} />}
    </>
  );
}
