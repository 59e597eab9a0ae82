import { LANGUAGE_SETTING, THEME_SETTING } from '@pos/database';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useHasShop, useSetting } from '../data';
import { FONT_ASSETS, OverlayHost, SnackbarProvider } from '../ui';
import { AppearanceProvider } from './appearance-provider';
import { DatabaseProvider } from './database-provider';

void SplashScreen.preventAutoHideAsync();

function RootNavigator() {
  const hasShop = useHasShop();
  return (
    <AppearanceProvider theme={useSetting(THEME_SETTING)} language={useSetting(LANGUAGE_SETTING)}>
      <SnackbarProvider>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={hasShop}>
              <Stack.Screen name="(shop)" />
            </Stack.Protected>
            <Stack.Protected guard={!hasShop}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
          </Stack>
        </OverlayHost>
      </SnackbarProvider>
    </AppearanceProvider>
  );
}

export function RootLayout() {
  // A font that fails to load falls back to the system font, which must not stop billing.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <DatabaseProvider>
            <RootNavigator />
          </DatabaseProvider>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
