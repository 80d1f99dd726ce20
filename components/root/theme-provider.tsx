import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { renderPaperIcon } from '@/components/ui/paper-icon';
import { useAppStores } from '@/contexts/stores-context';
import { ThemeContext, THEMES } from '@/contexts/theme-context';

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useStore(useAppStores().preferences, (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  const navigationTheme = useMemo(() => {
    const { accent, background, border, tabBar, text } = theme.colors;
    return {
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, primary: accent, card: tabBar, background, border, text },
    };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
