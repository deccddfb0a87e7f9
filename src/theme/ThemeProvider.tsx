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

/** Returns a hook that selects the current palette's style sheet, which is built on first use. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): (() => Styles) => {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
};
