import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, darkTints, lightColors, lightTints } from './colors';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
};
export const darkTheme = { isDark: true, colors: darkColors, tints: darkTints };
export type Theme = typeof lightTheme;

/** Fixes the theme for part of the app, as calls are always dark. */
export const FixedTheme = createContext<Theme | null>(null);

export const useTheme = (): Theme => {
  const phoneTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(FixedTheme) ?? phoneTheme;
};

/** A StyleSheet for each theme, and the hook that picks one. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) => {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
};
