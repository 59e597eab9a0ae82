import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';
import { useSnackbar } from '../../../ui';
import type { PrinterFailureReason } from '../connection/printer-error';

/** Returns the button that opens the phone's setting behind `reason`, when there is one. */
export function useSettingsShortcut(
  reason: PrinterFailureReason | null,
): { label: string; onPress: () => void } | null {
  const { t } = useTranslation('printing');
  const { bluetoothRadio, openAppSettings } = useServices();
  const { showError } = useSnackbar();
  const label = t('openSettings');
  if (reason === 'permissionDenied') return { label, onPress: () => void openAppSettings().catch(showError) };
  if (reason === 'bluetoothOff') return { label, onPress: () => void bluetoothRadio.openSettings().catch(showError) };
  return null;
}
