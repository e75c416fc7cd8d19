import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as paperTheme, type MD3Theme } from 'react-native-paper';

import { type Theme, typography } from './theme';

const paperFonts = configureFonts({
  config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...paperTheme,
    dark: scheme === 'dark',
    fonts: paperFonts,
    colors: { ...paperTheme.colors, ...colors, onError: colors.surface },
  };
}

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
