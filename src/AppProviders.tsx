import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type Adapters, AdaptersContext } from '@/adapters/Adapters';
import { ErrorBoundary, OfflineBannerLayout, Toast } from '@/components/common';
import { useLanguageSync } from '@/hooks/app/useLanguage';
import { useSessionRevocation } from '@/hooks/auth/useSignOut';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  useLanguageSync();
  useSessionRevocation();

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <OfflineBannerLayout>{children}</OfflineBannerLayout>
                <Toast />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
