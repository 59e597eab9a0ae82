import { usePreventRemove } from 'expo-router';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../lib/navigate-back';
import { ConfirmationSheet } from '../sheets/confirmation-sheet';

/** Asks before any navigation drops unsaved input. Render `confirmationSheet`; after a save, call `leaveScreen`. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedNavigation);

  function leaveScreen(navigate: () => void = navigateBack) {
    setIsLeaving(true);
    setBlockedNavigation(null);
    disablePrevention();
    navigate();
  }

  const confirmationSheet = blockedNavigation && (
    <ConfirmationSheet
      icon={PencilOff}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => leaveScreen(blockedNavigation.repeat)}
      onClose={() => setBlockedNavigation(null)}
    />
  );
  return { confirmationSheet, leaveScreen };
}
