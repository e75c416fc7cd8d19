import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from './AppBar';
import { Icon } from './Icon';
import { Text } from './Text';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useTheme } from '@/theme/theme';

/** While offline, shows a banner that takes over the top inset and pushes `children` down. */
export function OfflineBannerLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets]
  );
  useAnnouncement(isOnline ? null : t('common.offlineBanner'));

  return (
    <>
      {!isOnline && (
        <View className="bg-inverseSurface" style={{ paddingTop: insets.top }}>
          <StatusBar style={scheme === 'dark' ? 'dark' : 'light'} />
          <View
            accessible
            role="alert"
            aria-live="polite"
            className="flex-row items-center justify-center gap-2 px-4 py-2">
            <Icon name="cloud-offline" size={18} color="inverseOnSurface" />
            <Text
              variant="label"
              color="inverseOnSurface"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="shrink">
              {t('common.offlineBanner')}
            </Text>
          </View>
        </View>
      )}
      <View className="flex-1">
        <SafeAreaInsetsContext.Provider value={contentInsets}>
          {children}
        </SafeAreaInsetsContext.Provider>
      </View>
    </>
  );
}
