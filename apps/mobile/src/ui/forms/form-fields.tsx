/** Fields bound to the react-hook-form `control` of `useZodForm`. */
import { ISSUE_CODES } from '@pos/domain';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, type DateFieldProps } from '../input/date-field';
import { SelectField, type SelectFieldProps } from '../input/select-field';
import { SwitchRow, type SwitchRowProps } from '../input/switch-row';
import { TextField, type TextFieldProps } from '../input/text-field';

interface FieldBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Runs after the form has taken the new value. */
  onValueChange?: (value: Value) => void;
}

export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
  Value = FieldPathValue<Values, Name>,
>({ control, name, onValueChange }: FieldBinding<Values, Name, Output, Value>) {
  const { t } = useTranslation('validation');
  const { field, fieldState } = useController({ control, name });
  const issueCode = ISSUE_CODES.find((code) => code === fieldState.error?.message) ?? 'invalid';
  const characterCount = String(field.value).replace(/\s/g, '').length;
  return {
    value: field.value as Value,
    errorMessage: fieldState.error && t(issueCode, { characterCount }),
    onChange: (value: Value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
    onBlur: field.onBlur,
    inputRef: field.ref,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...props
}: FieldBinding<Values, FieldPathByValue<Values, string>, Output, string> &
  Omit<TextFieldProps, 'value' | 'onChangeText'>) {
  const { onChange, ...field } = useFormField({ control, name, onValueChange });
  return (
    <TextField {...field} onChangeText={onChange} {...props} errorMessage={field.errorMessage ?? props.errorMessage} />
  );
}

export function FormSelectField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onValueChange,
  ...props
}: FieldBinding<Values, Name, Output, FieldPathValue<Values, Name>> &
  Omit<SelectFieldProps<FieldPathValue<Values, Name>>, 'value' | 'onChange'>) {
  const { value, onChange, errorMessage } = useFormField({ control, name, onValueChange });
  return <SelectField value={value} onChange={onChange} errorMessage={errorMessage} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...props
}: FieldBinding<Values, FieldPathByValue<Values, string>, Output, string> &
  Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { value, onChange, errorMessage } = useFormField({ control, name, onValueChange });
  return <DateField value={value} onChange={onChange} errorMessage={errorMessage} {...props} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...props
}: FieldBinding<Values, FieldPathByValue<Values, boolean>, Output, boolean> &
  Omit<SwitchRowProps, 'value' | 'onChange'>) {
  const { value, onChange } = useFormField({ control, name, onValueChange });
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}
