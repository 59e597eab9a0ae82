import { confirmRestoredNumbering } from '@pos/database';
import { convertToLatinDigits, formatDocumentNumber, MAX_SEQUENCE_NUMBER, sequenceNumberSchema } from '@pos/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useShop } from '../../data';
import {
  ActionBar,
  AppBar,
  Button,
  Column,
  FormScreen,
  RADII,
  SectionTitle,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
  useFormField,
  useZodForm,
} from '../../ui';

export interface NumberingOptions {
  seriesLetter: string;
  /** The lowest invoice number that this phone knows to be unused. */
  minSequenceNumber: number;
  unusedSeriesLetters: string[];
}

function createFormSchema(minSequenceNumber: number) {
  return z.object({
    nextSequenceNumber: z
      .string()
      .transform((text) => Number(convertToLatinDigits(text)))
      .pipe(sequenceNumberSchema.min(minSequenceNumber)),
  });
}

function NumberPreview({ seriesLetter, sequenceNumber }: { seriesLetter: string; sequenceNumber: number }) {
  const { t } = useTranslation('restore');
  const number = formatDocumentNumber(useShop().numberPrefixes.invoice, seriesLetter, sequenceNumber);
  return (
    <Column
      accessible
      align="center"
      gap="xxs"
      padding="lg"
      background="primaryContainer"
      style={{ borderRadius: RADII.card }}
    >
      <Text variant="bodySmall" weight="600" color="onPrimaryContainer">
        {t('numbering.preview')}
      </Text>
      <Text variant="headline" color="onPrimaryContainer" align="center">
        {number}
      </Text>
    </Column>
  );
}

export function NumberingForm({ seriesLetter, minSequenceNumber, unusedSeriesLetters }: NumberingOptions) {
  const { t } = useTranslation('restore');
  // Undefined continues the restored series.
  const [newSeriesLetter, setNewSeriesLetter] = useState<string>();
  const formSchema = createFormSchema(minSequenceNumber);
  const { control, handleSubmit } = useZodForm(formSchema, { nextSequenceNumber: String(minSequenceNumber) });
  const { onChange, errorMessage, ...numberField } = useFormField({ control, name: 'nextSequenceNumber' });
  const { data: fields } = formSchema.safeParse(useWatch({ control }));
  const confirm = useCommand(confirmRestoredNumbering, { isErrorInline: true });
  const submitForm = newSeriesLetter
    ? () => confirm.run({ seriesLetter: newSeriesLetter })
    : handleSubmit((values) => confirm.run(values));

  const footer = (
    <ActionBar error={confirm.error}>
      <Button flex={1} label={t('numbering.confirm')} isLoading={confirm.isPending} onPress={submitForm} />
    </ActionBar>
  );
  return (
    <FormScreen header={<AppBar title={t('numbering.title')} navigation="none" />} footer={footer}>
      <Text color="onSurfaceVariant">{t('numbering.message')}</Text>
      <Column gap="sm" paddingY="sm">
        <SectionTitle title={t('numbering.question')} />
        <SegmentedControl
          label={t('numbering.question')}
          options={[
            { value: false, label: t('numbering.no') },
            { value: true, label: t('numbering.yes') },
          ]}
          value={newSeriesLetter !== undefined}
          onChange={(isOldPhoneBilling) => setNewSeriesLetter(isOldPhoneBilling ? unusedSeriesLetters[0] : undefined)}
        />
      </Column>
      {newSeriesLetter ? (
        <>
          <SelectField
            label={t('numbering.seriesLetter')}
            hint={t('numbering.seriesHint')}
            options={unusedSeriesLetters.map((letter) => ({ value: letter, label: letter }))}
            value={newSeriesLetter}
            onChange={setNewSeriesLetter}
          />
          <NumberPreview seriesLetter={newSeriesLetter} sequenceNumber={1} />
        </>
      ) : (
        <>
          <TextField
            {...numberField}
            onChangeText={onChange}
            label={t('numbering.nextNumber')}
            kind="digits"
            hint={t('numbering.continueHint')}
            errorMessage={
              errorMessage &&
              t('numbering.numberRange', { minNumber: minSequenceNumber, maxNumber: MAX_SEQUENCE_NUMBER })
            }
            onSubmit={submitForm}
          />
          {fields && <NumberPreview seriesLetter={seriesLetter} sequenceNumber={fields.nextSequenceNumber} />}
        </>
      )}
    </FormScreen>
  );
}
