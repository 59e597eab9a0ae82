import { formatDate, formatQuantity, formatRupees, groupDigits } from '@pos/domain';
import type { FormatterModule } from 'i18next';
import { resolveLanguage } from './use-language';

const COUNT_NAME_PATTERN = /^count$|Count$/;

/** Formats `{{name, rupees}}`, `{{name, quantity}}` and `{{name, date}}`, and groups the digits of every count. */
export const formatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value: string | number | null | undefined, formatName, languageCode = 'en', options) {
    const text = String(value ?? '');
    if (formatName === 'rupees') return formatRupees(Number(value));
    if (formatName === 'quantity') return formatQuantity(Number(value));
    if (formatName === 'date') return formatDate(text, resolveLanguage(languageCode));
    return COUNT_NAME_PATTERN.test(String(options?.interpolationkey)) ? groupDigits(text) : text;
  },
};
