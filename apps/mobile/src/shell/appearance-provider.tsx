import type { Language } from '@pos/domain';
import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/use-language';
import { useServices } from '../services';
import { ColorSchemeContext, type ColorScheme } from '../ui';

interface AppearanceProviderProps {
  theme?: ColorScheme | 'system';
  /** Null follows the phone. */
  language?: Language | null;
  children: ReactNode;
}

/** Applies the theme and the language. It wraps the first visible screen, so it also hides the splash screen. */
export function AppearanceProvider({ theme = 'system', language, children }: AppearanceProviderProps) {
  const { getDeviceLanguageCode } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language ?? resolveLanguage(getDeviceLanguageCode()));
  }, [language, getDeviceLanguageCode]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
