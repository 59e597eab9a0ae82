import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { Overlay } from '../../ui';
import { ScannerView } from './scanner-view';

/** Scans one code and closes. */
export function SingleScanOverlay({ onCode, onClose }: { onCode: (code: string) => void; onClose: () => void }) {
  const { t } = useTranslation('scanning');
  const { haptics } = useServices();

  function handleCode(code: string) {
    haptics.playEffect('lightImpact');
    onClose();
    onCode(code);
  }

  return (
    <Overlay label={t('scanBarcode')} onClose={onClose}>
      <ScannerView title={t('scanBarcode')} onCode={handleCode} onClose={onClose} />
    </Overlay>
  );
}
