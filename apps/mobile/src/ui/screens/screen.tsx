import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnackbarOffset } from '../feedback/snackbar';
import { Column } from '../primitives/layout';
import { useColorSchemeName } from '../theme/theme';
import type { ColorName, ColorScheme } from '../theme/tokens';

export type HeaderColor = 'surface' | 'header' | 'success';

const STATUS_BAR_STYLES: Record<ColorScheme, Record<HeaderColor, 'light' | 'dark'>> = {
  light: { surface: 'dark', header: 'light', success: 'light' },
  dark: { surface: 'light', header: 'light', success: 'dark' },
};

export const HeaderColorContext = createContext<HeaderColor>('surface');
/** True above the tab bar, which then covers the bottom inset. */
export const IsAboveTabBarContext = createContext(false);

export interface ScreenProps {
  /** Drawn below the status bar. Pass null when the content starts with a `BrandHeader`, which covers it. */
  header: ReactNode;
  headerColor?: HeaderColor;
  background?: ColorName;
  /** Stays above the keyboard and the bottom inset; normally an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The part of `Screen` and `FormScreen` that handles the status bar and the safe area. */
export function ScreenFrame({
  header,
  headerColor = 'surface',
  background = 'surface',
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const statusBarStyle = STATUS_BAR_STYLES[useColorSchemeName()][headerColor];
  const bottomInset = use(IsAboveTabBarContext) ? 0 : insets.bottom;
  const windowHeight = useSafeAreaFrame().height;
  const [contentBottom, setContentBottom] = useState(windowHeight);
  useSnackbarOffset(isFocused ? windowHeight - contentBottom : null);
  return (
    <Column flex={1} background={background} style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {header !== null && (
        <Column background={headerColor} style={{ paddingTop: insets.top }}>
          <HeaderColorContext value={headerColor}>{header}</HeaderColorContext>
        </Column>
      )}
      <Column flex={1} onLayout={({ nativeEvent: { layout } }) => setContentBottom(layout.y + layout.height)}>
        {children}
      </Column>
      {footer}
      <Column background={footer ? 'surface' : background} style={{ height: bottomInset }} />
    </Column>
  );
}

export function Screen(props: ScreenProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenFrame {...props} />
    </KeyboardAvoidingView>
  );
}
