import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ThemeProvider } from 'styled-components/native';

import { usePreferencesStore } from '../store/preferencesStore';
import { createAppTheme, createPaperTheme } from './themes';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemColorScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const language = usePreferencesStore((state) => state.locale);
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const theme = useMemo(() => createAppTheme(isDark, language), [isDark, language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeProvider>
  );
}
