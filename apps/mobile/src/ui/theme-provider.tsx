import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePreference } from '../services/services';
import { createTheme } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [isLargeText] = usePreference('isLargeText');

  const theme = useMemo(() => createTheme({ isDark, isLargeText }), [isDark, isLargeText]);
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
