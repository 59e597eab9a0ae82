import { BILL_LANGUAGE_SETTING } from '@pos/database';
import type { Language } from '@pos/domain';
import { useSetting } from '../../data';
import { useLanguage } from '../../i18n/use-language';

/** Returns the language of everything that a customer receives. */
export function useBillLanguage(): Language {
  const appLanguage = useLanguage();
  return useSetting(BILL_LANGUAGE_SETTING) ?? appLanguage;
}
