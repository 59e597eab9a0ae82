import { useTranslation } from 'react-i18next';
import { useAction } from '../../data';
import { useServices } from '../../services';
import { useSnackbar } from '../../ui';

/** `run(staffName)` shows the system's prompt. Any outcome but a match appears in a snackbar. */
export function useBiometricPrompt(onMatch: () => void) {
  const { t } = useTranslation(['lock', 'common']);
  const { biometrics } = useServices();
  const { showFailure } = useSnackbar();
  return useAction(async (name: string) => {
    if (!(await biometrics.isEnrolled())) return showFailure(t('biometrics.notEnrolled'));
    const prompt = { promptMessage: t('biometrics.prompt', { name }), cancelLabel: t('common:cancel') };
    if (await biometrics.authenticateUser(prompt)) onMatch();
    else showFailure(t('biometrics.notMatched'));
  });
}
