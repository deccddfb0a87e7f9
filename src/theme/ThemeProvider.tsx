import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearanceStore';
import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightPalette, isDark: false };
const darkTheme: Theme = { colors: darkPalette, isDark: true };

const ThemeContext = createContext(lightTheme);

export const ThemeProvider = ({ children }: PropsWithChildren) => {
  const mode = useAppearanceStore(state => state.mode);
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export const useTheme = (): Theme => useContext(ThemeContext);

/** Builds a style sheet once per palette and returns a hook that selects the current one. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
};
