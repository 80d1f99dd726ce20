import { createContext, type ReactNode, useContext } from 'react';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  paper: MD3Theme;
}

function createTheme(base: MD3Theme, colors: Colors): Theme {
  const { card } = colors;
  const paperColors = {
    ...base.colors,
    primary: colors.link,
    onPrimary: colors.tabBar,
    primaryContainer: colors.accentSurface,
    onPrimaryContainer: colors.text,
    secondaryContainer: colors.accentSurface,
    tertiaryContainer: colors.accentSurface,
    background: colors.background,
    surface: card,
    onSurface: colors.text,
    surfaceVariant: colors.background,
    onSurfaceVariant: colors.muted,
    outline: colors.inputBorder,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
  };
  return { isDark: base.dark, colors, paper: { ...base, colors: paperColors } };
}

export const THEMES = { light: createTheme(MD3LightTheme, LIGHT_COLORS), dark: createTheme(MD3DarkTheme, DARK_COLORS) };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** For surfaces that are dark in both themes: the hero, the camera and the viewer. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={THEMES.dark}>{children}</ThemeContext>;
}
