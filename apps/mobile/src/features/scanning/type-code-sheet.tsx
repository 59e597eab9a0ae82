import { codeSchema } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet, Button, FormTextField, useZodForm } from '../../ui';

const codeFormSchema = z.object({ code: codeSchema });

export function TypeCodeSheet({ onCode, onClose }: { onCode: (code: string) => void; onClose: () => void }) {
  const { t } = useTranslation('scanning');
  const { control, handleSubmit } = useZodForm(codeFormSchema, { code: '' });
  const submitForm = handleSubmit(({ code }) => {
    onClose();
    onCode(code);
  });
  return (
    <BottomSheet title={t('typeCode')} onClose={onClose} footer={<Button label={t('useCode')} onPress={submitForm} />}>
      <FormTextField control={control} name="code" label={t('code')} kind="code" autoFocus onSubmit={submitForm} />
    </BottomSheet>
  );
}
