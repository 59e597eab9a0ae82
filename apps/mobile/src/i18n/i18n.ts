import 'intl-pluralrules';
import { formatDate, formatQuantity, formatRupees } from '@pos/domain';
import { createInstance } from 'i18next';
import { getResources, type Resources } from './resources';
import { resolveLanguage } from './use-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: getResources('en'), hi: getResources('hi') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would show in it.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('rupees', (amountPaise: number) => formatRupees(amountPaise));
i18n.services.formatter?.add('quantity', (quantityMilli: number) => formatQuantity(quantityMilli));
i18n.services.formatter?.add('date', (date: string, languageCode = 'en') =>
  formatDate(date, resolveLanguage(languageCode)),
);
