import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorSchemeName()];
}

/** Returns a hook that gives the styles of the current colour scheme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  getStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
