import type { BusinessDocument } from '@pos/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services';
import { useSnackbar } from '../../ui';

/** Returns a function that confirms the save, and replaces the editor with the document. */
export function useOpenSavedDocument(): (document: BusinessDocument) => void {
  const { t } = useTranslation('documentEditor');
  const { showSuccess } = useSnackbar();
  const { haptics } = useServices();
  return ({ id, number }) => {
    haptics.playEffect('success');
    showSuccess(t('saved', { number }));
    router.replace(`/document/${id}`);
  };
}
