import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { formatter } from './formatter';
import { getResources, type Resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

export const i18n = createInstance().use(formatter);

void i18n.init({
  resources: { en: getResources('en'), hi: getResources('hi') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {
    alwaysFormat: true,
    // React Native renders text literally, so HTML escaping would show in it.
    escapeValue: false,
  },
});
