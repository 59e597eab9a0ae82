import { MAX_CODE_LENGTH, MAX_NOTE_LENGTH } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../ui';
import type { DraftEditor } from './use-draft';

const MAX_LENGTHS = {
  supplierBillNumber: MAX_CODE_LENGTH,
  vehicleNumber: MAX_CODE_LENGTH,
  deliveryAddress: MAX_NOTE_LENGTH,
  notes: MAX_NOTE_LENGTH,
};

interface DraftTextFieldProps extends Pick<TextFieldProps, 'label' | 'kind' | 'flex' | 'isLast'> {
  editor: DraftEditor;
  name: keyof typeof MAX_LENGTHS;
}

export function DraftTextField({ editor: { draft, changeDraft }, name, ...props }: DraftTextFieldProps) {
  const { t } = useTranslation('validation');
  const errorMessage = draft[name].trim().length > MAX_LENGTHS[name] ? t('tooLong') : undefined;
  return (
    <TextField
      value={draft[name]}
      onChangeText={(text) => changeDraft({ [name]: text })}
      errorMessage={errorMessage}
      {...props}
    />
  );
}
