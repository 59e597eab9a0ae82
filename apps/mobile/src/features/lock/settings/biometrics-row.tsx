import { BIOMETRICS_SETTING, disableBiometrics, enableBiometrics } from '@pos/database';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useTranslation } from 'react-i18next';
import { useCommand, useCurrentStaff, useSetting } from '../../../data';
import { useDisclosure } from '../../../lib/use-disclosure';
import { Button, FormTextField, MessageSheet, SwitchRow, useZodForm } from '../../../ui';
import { getFirstName, useStaffName } from '../staff-names';
import { useBiometricPrompt } from '../use-biometric-prompt';
import { currentPinFormSchema } from './current-pin-form';

function EnableBiometricsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('lock');
  const staff = useCurrentStaff();
  const { control, handleSubmit, getValues } = useZodForm(currentPinFormSchema, { currentPin: '' });
  const enable = useCommand(enableBiometrics, { isErrorInline: true, onSuccess: onClose });
  const prompt = useBiometricPrompt(() => enable.run(currentPinFormSchema.parse(getValues())));
  const submitForm = handleSubmit(() => prompt.run(staff.name));
  return (
    <MessageSheet
      icon={FingerprintPattern}
      tone="warning"
      title={t('biometrics.warningTitle')}
      message={t('biometrics.warning', { name: getFirstName(staff.name) })}
      error={enable.error}
      footer={
        <Button label={t('biometrics.enable')} isLoading={prompt.isPending || enable.isPending} onPress={submitForm} />
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="currentPin" label={t('currentPin')} kind="pin" onSubmit={submitForm} />
    </MessageSheet>
  );
}

export function BiometricsRow() {
  const { t } = useTranslation('lock');
  const getStaffName = useStaffName();
  const binding = useSetting(BIOMETRICS_SETTING);
  const disable = useCommand(disableBiometrics);
  const sheet = useDisclosure();
  return (
    <>
      <SwitchRow
        paddingX="lg"
        icon={FingerprintPattern}
        label={t('biometrics.label')}
        description={binding ? t('biometrics.boundTo', { name: getStaffName(binding.staffId) }) : t('biometrics.hint')}
        value={binding !== null}
        onChange={(isEnabled) => (isEnabled ? sheet.open() : disable.run())}
      />
      {sheet.isOpen && <EnableBiometricsSheet onClose={sheet.close} />}
    </>
  );
}
