import { setNumbering } from '@pos/database';
import {
  convertToLatinDigits,
  formatDocumentNumber,
  MAX_SEQUENCE_NUMBER,
  numberPrefixSchema,
  sequenceNumberSchema,
  type DocumentType,
} from '@pos/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useShop } from '../../../data';
import { BottomSheet, Button, FormTextField, TextField, useFormField, useSnackbar, useZodForm } from '../../../ui';

const formSchema = z.object({
  prefix: z.string().trim().toUpperCase().pipe(numberPrefixSchema),
  nextSequenceNumber: z
    .string()
    .transform((text) => Number(convertToLatinDigits(text)))
    .pipe(sequenceNumberSchema),
});

interface NumberingSheetProps {
  type: DocumentType;
  seriesLetter: string;
  sequenceNumber: number;
  onClose: () => void;
}

export function NumberingSheet({ type, seriesLetter, sequenceNumber, onClose }: NumberingSheetProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { showSuccess } = useSnackbar();
  const { control, handleSubmit } = useZodForm(formSchema, {
    prefix: useShop().numberPrefixes[type],
    nextSequenceNumber: String(sequenceNumber),
  });
  const { isDirty } = useFormState({ control });
  const { onChange, errorMessage, ...numberField } = useFormField({ control, name: 'nextSequenceNumber' });
  const { data: fields } = formSchema.safeParse(useWatch({ control }));
  const number = fields && formatDocumentNumber(fields.prefix, seriesLetter, fields.nextSequenceNumber);
  const save = useCommand(setNumbering, {
    isErrorInline: true,
    onSuccess() {
      showSuccess(t('numbering.saved'));
      onClose();
    },
  });
  const submitForm = handleSubmit((values) => save.run({ ...values, type }));
  return (
    <BottomSheet
      title={t(`types.${type}`)}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={submitForm} />}
      error={save.error}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="prefix" label={t('numbering.prefix')} kind="code" />
      <TextField
        {...numberField}
        onChangeText={onChange}
        label={t('numbering.nextNumber')}
        kind="digits"
        hint={number && t('numbering.preview', { number })}
        errorMessage={errorMessage && t('numbering.numberRange', { maxNumber: MAX_SEQUENCE_NUMBER })}
        onSubmit={submitForm}
      />
    </BottomSheet>
  );
}
