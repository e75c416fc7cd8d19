import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconActionButton, Text } from '@/components/common';
import { ShareAndFavouriteButtons } from '@/components/favourites/ShareAndFavouriteButtons';
import { ReportButton } from '@/components/safety/ReportButton';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { Space } from '@/services/spaceService';
import { fixedColors } from '@/theme/theme';

/** `space` is undefined while it loads. */
type SpaceHeaderProps = { space?: Space; isOwnSpace?: boolean; isOverPhoto: boolean };

/** Floats over the photo, and becomes a titled bar once the photo has scrolled away. */
export function SpaceHeader({ space, isOwnSpace, isOverPhoto }: SpaceHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const buttonVariant = isOverPhoto ? 'floating' : 'plain';

  return (
    <View
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 pb-2"
      style={{ paddingTop: insets.top + 8, pointerEvents: 'box-none' }}>
      {isOverPhoto ? (
        <LinearGradient
          colors={[fixedColors.dark, 'transparent']}
          style={[StyleSheet.absoluteFill, { opacity: 0.6, pointerEvents: 'none' }]}
        />
      ) : (
        <View className="absolute inset-0 border-b border-outlineVariant bg-surface" />
      )}
      {/* While offline, the status bar is over the banner. */}
      {isOverPhoto && isFocused && isOnline && <StatusBar style="light" />}
      <IconActionButton
        icon="chevron-back"
        label={t('common.back')}
        variant={buttonVariant}
        onPress={navigation.goBack}
      />
      <View className="flex-1" style={{ pointerEvents: 'none' }}>
        {!isOverPhoto && (
          <Text variant="subtitle" numberOfLines={1}>
            {space?.title}
          </Text>
        )}
      </View>
      {space?.status === 'approved' && (
        <ShareAndFavouriteButtons space={space} variant={buttonVariant} />
      )}
      {space && !isOwnSpace && (
        <ReportButton targetType="space" targetId={space.id} variant={buttonVariant} />
      )}
    </View>
  );
}
