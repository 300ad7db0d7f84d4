import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { BACKDROP_COLOR, darkColors, lightColors, type Colors } from './colors';
import { createTypography, type Typography } from './typography';

export interface AppTheme {
  isDark: boolean;
  colors: Colors;
  typography: Typography;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface DefaultTheme extends AppTheme {}
}

export function createAppTheme(isDark: boolean, language: string): AppTheme {
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    typography: createTypography(language),
  };
}

export function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondaryContainer: colors.surfaceMuted,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.textSecondary,
      error: colors.danger,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      backdrop: BACKDROP_COLOR,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: AppTheme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
    },
  };
}
