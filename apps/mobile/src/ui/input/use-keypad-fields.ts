import {
  BASIS_POINTS_PER_WHOLE,
  formatDecimal,
  formatRupeesInput,
  groupDigits,
  MAX_AMOUNT_PAISE,
  MAX_QUANTITY_MILLI,
  MAX_UNIT_PRICE_PAISE,
  PAISE_DECIMAL_COUNT,
  parseDecimal,
  PERCENT_DECIMAL_COUNT,
  QUANTITY_DECIMAL_COUNT,
} from '@pos/domain';
import { useState } from 'react';
import { BACKSPACE_KEY } from './keypad';

const NUMBER_FORMATS = {
  amount: { decimalCount: PAISE_DECIMAL_COUNT, maxValue: MAX_AMOUNT_PAISE, prefix: '₹', suffix: '' },
  price: { decimalCount: PAISE_DECIMAL_COUNT, maxValue: MAX_UNIT_PRICE_PAISE, prefix: '₹', suffix: '' },
  quantity: { decimalCount: QUANTITY_DECIMAL_COUNT, maxValue: MAX_QUANTITY_MILLI, prefix: '', suffix: '' },
  percent: { decimalCount: PERCENT_DECIMAL_COUNT, maxValue: BASIS_POINTS_PER_WHOLE, prefix: '', suffix: '%' },
};
type NumberKind = keyof typeof NUMBER_FORMATS;

/** Returns null when `key` would add a decimal too many or exceed the kind's maximum. */
function applyKey(text: string, key: string, kind: NumberKind): { text: string; value: number } | null {
  const { decimalCount, maxValue } = NUMBER_FORMATS[kind];
  const editedText = key === BACKSPACE_KEY ? text.slice(0, -1) : text + key;
  const newText = `0${editedText}`.replace(/^0+(?=\d)/, '');
  const result = parseDecimal(newText, decimalCount);
  const [, fraction = ''] = newText.split('.');
  if (!result.isValid || result.value > maxValue || fraction.length > decimalCount) return null;
  return { text: newText, value: result.value };
}

/** Holds the scaled integers that one `Keypad` edits. The first digit after a field is selected replaces its value. */
export function useKeypadFields<Field extends string>(
  fields: Record<Field, { kind: NumberKind; initialValue?: number }>,
  initialField: NoInfer<Field>,
) {
  const [activeField, setActiveField] = useState<Field>(initialField);
  const [values, setValues] = useState<Partial<Record<Field, number>>>({});
  const [typedText, setTypedText] = useState<string | null>(null);

  const getValue = (field: Field): number => values[field] ?? fields[field].initialValue ?? 0;

  function getPlainText(field: Field): string {
    if (field === activeField && typedText !== null) return typedText;
    const { prefix, decimalCount } = NUMBER_FORMATS[fields[field].kind];
    return prefix === '₹' ? formatRupeesInput(getValue(field)) : formatDecimal(getValue(field), decimalCount);
  }

  function getText(field: Field): string {
    const { prefix, suffix } = NUMBER_FORMATS[fields[field].kind];
    return prefix + groupDigits(getPlainText(field)) + suffix;
  }

  function selectField(field: Field) {
    setActiveField(field);
    setTypedText(null);
  }

  /** An undefined `value` makes the field follow its `initialValue` again. */
  function setValue(field: Field, value: number | undefined) {
    setValues((currentValues) => ({ ...currentValues, [field]: value }));
    setTypedText(null);
  }

  function pressKey(key: string) {
    const text = key === BACKSPACE_KEY ? getPlainText(activeField) : (typedText ?? '');
    const result = applyKey(text, key, fields[activeField].kind);
    if (!result) return;
    setValue(activeField, result.value);
    setTypedText(result.text);
  }

  /** Returns the props of the field's `AmountField`. */
  function getFieldProps(field: Field) {
    return { text: getText(field), isActive: field === activeField, onPress: () => selectField(field) };
  }

  return { activeField, selectField, getValue, getText, setValue, pressKey, getFieldProps };
}
