import type { SignInInput } from '@pos/database';
import { emailSchema, signInCodeSchema } from '@pos/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../data';
import { useServices } from '../../services';
import { Banner, Button, FormTextField, useZodForm } from '../../ui';
import { SignInError } from './sign-in-error';

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: signInCodeSchema });

interface SignInFormProps {
  initialEmail?: string;
  /** The result of the `useAction` or `useCommand` that takes the code. */
  signIn: { run: (input: SignInInput) => void; isPending: boolean; error: Error | null; clearError: () => void };
}

function EmailStep({ initialEmail, onSent }: { initialEmail: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('account');
  const { accountService } = useServices();
  const { control, handleSubmit } = useZodForm(emailFormSchema, { email: initialEmail });
  const send = useAction((email: string) => accountService.sendSignInCode(email), {
    isErrorInline: true,
    onSuccess: (_, email) => onSent(email),
  });
  const submitForm = handleSubmit(({ email }) => send.run(email));
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        kind="email"
        autoFocus={initialEmail === ''}
        onSubmit={submitForm}
      />
      <SignInError error={send.error} />
      <Button label={t('sendCode')} isLoading={send.isPending} onPress={submitForm} />
    </>
  );
}

function CodeStep({
  email,
  signIn,
  onResend,
}: Pick<SignInFormProps, 'signIn'> & { email: string; onResend: () => void }) {
  const { t } = useTranslation('account');
  const { deviceName } = useServices();
  const { control, handleSubmit } = useZodForm(codeFormSchema, { code: '' });
  const submitForm = handleSubmit(({ code }) => signIn.run({ email, code, deviceName }));
  return (
    <>
      <Banner tone="primary" icon={Mail} message={t('codeSent', { email })} />
      <FormTextField control={control} name="code" label={t('code')} kind="digits" autoFocus onSubmit={submitForm} />
      <SignInError error={signIn.error} />
      <Button variant="text" label={t('resend')} onPress={onResend} />
      <Button label={t('signIn')} isLoading={signIn.isPending} onPress={submitForm} />
    </>
  );
}

/** Asks for an email address, and then for the code that was sent to it. */
export function SignInForm({ initialEmail = '', signIn }: SignInFormProps) {
  const [step, setStep] = useState({ email: initialEmail, isCodeSent: false });

  function returnToEmail() {
    signIn.clearError();
    setStep({ ...step, isCodeSent: false });
  }

  if (step.isCodeSent) return <CodeStep email={step.email} signIn={signIn} onResend={returnToEmail} />;
  return <EmailStep initialEmail={step.email} onSent={(email) => setStep({ email, isCodeSent: true })} />;
}
