import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { getHashedSwatch, type ColorScheme, type Swatch } from './palette';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  /** Returns the swatch for an appointment title or a person or group id. */
  getSwatch: (key: string) => Swatch;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, getSwatch: (key) => getHashedSwatch(key, 'light') },
  dark: { scheme: 'dark', colors: darkColors, getSwatch: (key) => getHashedSwatch(key, 'dark') },
};

export const ActiveThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ActiveThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
