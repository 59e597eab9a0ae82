import { pinTextSchema, withIssue } from '@pos/domain';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField, Row } from '../../ui';

export const EMPTY_NEW_PIN = { pin: '', pinConfirmation: '' };

export const newPinFormSchema = z
  .object({ pin: pinTextSchema, pinConfirmation: pinTextSchema })
  .refine(({ pin, pinConfirmation }) => pin === pinConfirmation, {
    ...withIssue('pinMismatch'),
    path: ['pinConfirmation'],
  });

/** The two fields of a form whose schema extends `newPinFormSchema`. */
export function NewPinFields<Values extends typeof EMPTY_NEW_PIN, Output>({
  control,
  onSubmit,
}: {
  control: Control<Values, unknown, Output>;
  onSubmit?: () => void;
}) {
  const { t } = useTranslation('lock');
  // TypeScript cannot derive a field path from the constraint on `Values`.
  type FieldName = FieldPathByValue<Values, string>;
  return (
    <Row gap="sm" align="flex-start">
      <FormTextField
        flex={1}
        control={control}
        name={'pin' as FieldName}
        label={t('newPin')}
        hint={t('newPinHint')}
        kind="pin"
      />
      <FormTextField
        flex={1}
        control={control}
        name={'pinConfirmation' as FieldName}
        label={t('newPinAgain')}
        kind="pin"
        isLast={!onSubmit}
        onSubmit={onSubmit}
      />
    </Row>
  );
}
