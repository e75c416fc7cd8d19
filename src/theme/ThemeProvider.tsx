import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import { ThemeContext, themes } from './theme';

import { usePreferencesStore } from '@/stores/preferencesStore';

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((state) => state.appearance);
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const colorVariables = useMemo(() => vars(theme.colors), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={colorVariables}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}
