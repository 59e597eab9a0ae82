import { LANGUAGES, type Language } from '@pos/domain';
import { useTranslation } from 'react-i18next';

/** Returns English for a language that the app does not have. */
export function resolveLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}

/** Each language is named in itself, so that a user can find it from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];
