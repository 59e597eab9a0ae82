import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { navigateBack } from '../../lib/navigate-back';
import { DiscardSheet } from '../sheets/discard-sheet';

/** Asks before any navigation drops unsaved input. Render `confirmationSheet`; after a save, call `leaveScreen`. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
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
    <DiscardSheet onConfirm={() => leaveScreen(blockedNavigation.repeat)} onClose={() => setBlockedNavigation(null)} />
  );
  return { confirmationSheet, leaveScreen };
}
