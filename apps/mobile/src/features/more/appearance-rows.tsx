import { LANGUAGE_SETTING, THEME_SETTING } from '@pos/database';
import Contrast from 'lucide-react-native/icons/contrast';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useSaveSetting, useSetting } from '../../data';
import { LANGUAGE_OPTIONS, useLanguage } from '../../i18n/use-language';
import { SelectRow } from '../../ui';

const THEMES = ['system', 'light', 'dark'] as const;

export function LanguageRow() {
  const { t } = useTranslation('more');
  return (
    <SelectRow
      icon={Languages}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={useSaveSetting(LANGUAGE_SETTING)}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation('more');
  const options = THEMES.map((value) => ({ value, label: t(`themes.${value}`) }));
  return (
    <SelectRow
      icon={Contrast}
      title={t('theme')}
      options={options}
      value={useSetting(THEME_SETTING)}
      onChange={useSaveSetting(THEME_SETTING)}
    />
  );
}
