import { setUpShop, type SetUpShopInput } from '@pos/database';
import { generateRandomCode, nameSchema } from '@pos/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction, useDeviceContext, useSession } from '../../data';
import { navigateBack } from '../../lib/navigate-back';
import { useAndroidBack } from '../../lib/use-android-back';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  FormScreen,
  FormTextField,
  ProgressBar,
  SPACING,
  Text,
  useDiscardGuard,
  useZodForm,
} from '../../ui';
import { EMPTY_NEW_PIN, newPinFormSchema, RecoveryCodeCard } from '../lock';
import { getShopFormValues, ShopFields, shopFormSchema } from '../shop';

const STEPS = ['shop', 'owner', 'recovery'] as const;

const ownerFormSchema = newPinFormSchema.safeExtend({ ownerName: nameSchema });

export function SetupScreen() {
  const { t } = useTranslation('setup');
  const deviceContext = useDeviceContext();
  const signIn = useSession((session) => session.signIn);
  const [stepIndex, setStepIndex] = useState(0);
  const [recoveryCode] = useState(() => generateRandomCode(deviceContext.cryptography.getRandomBytes));
  const shopForm = useZodForm(shopFormSchema, getShopFormValues(null));
  const ownerForm = useZodForm(ownerFormSchema, { ...EMPTY_NEW_PIN, ownerName: '' });
  const step = STEPS[stepIndex] ?? 'recovery';

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const showNextStep = () => setStepIndex(stepIndex + 1);
  useAndroidBack(showPreviousStep, stepIndex > 0);

  const createShop = useAction((input: SetUpShopInput) => setUpShop(deviceContext, input), {
    isErrorInline: true,
    onSuccess: (owner) => signIn(owner.id),
  });
  const { isDirty } = useFormState({ control: shopForm.control });
  const { confirmationSheet } = useDiscardGuard(isDirty && !createShop.isPending && !createShop.isSuccess);
  const submitStep = {
    shop: shopForm.handleSubmit(showNextStep),
    owner: ownerForm.handleSubmit(showNextStep),
    recovery: () =>
      createShop.run({
        profile: shopFormSchema.parse(shopForm.getValues()),
        ...ownerFormSchema.parse(ownerForm.getValues()),
        recoveryCode,
      }),
  }[step];

  const stepText = t('step', { stepNumber: stepIndex + 1, stepCount: STEPS.length });
  const header = (
    <>
      <AppBar
        title=""
        onNavigate={stepIndex > 0 ? showPreviousStep : navigateBack}
        trailing={
          <Text variant="label" color="onSurfaceVariant">
            {stepText}
          </Text>
        }
      />
      <Column paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={stepText} />
      </Column>
    </>
  );
  const footer = (
    <ActionBar error={createShop.error}>
      <Button flex={1} label={t(`${step}.next`)} isLoading={createShop.isPending} onPress={submitStep} />
    </ActionBar>
  );

  return (
    <FormScreen key={step} header={header} footer={footer}>
      <Column gap="xxs">
        <Text role="heading" variant="headline">
          {t(`${step}.title`)}
        </Text>
        <Text color="onSurfaceVariant">{t(`${step}.message`)}</Text>
      </Column>
      {step === 'shop' && <ShopFields form={shopForm} />}
      {step === 'owner' && (
        <>
          <FormTextField control={ownerForm.control} name="ownerName" label={t('ownerName')} kind="name" autoFocus />
          <FormTextField control={ownerForm.control} name="pin" label={t('pin')} kind="pin" />
          <FormTextField
            control={ownerForm.control}
            name="pinConfirmation"
            label={t('pinConfirmation')}
            kind="pin"
            onSubmit={submitStep}
          />
        </>
      )}
      {step === 'recovery' && <RecoveryCodeCard recoveryCode={recoveryCode} />}
      {confirmationSheet}
    </FormScreen>
  );
}
