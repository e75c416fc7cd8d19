import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpacePanel } from './SpacePanel';
import { PHOTO_HEIGHT } from './SpacePhotos';

import { IconActionButton, Photo, Screen, Skeleton } from '@/components/common';
import type { SpaceCard } from '@/services/searchService';

type SpaceLoadingViewProps = { card: SpaceCard; distanceMeters?: number };

/** The top of the Space screen, drawn from a search result while the full space loads. */
export function SpaceLoadingView({ card, distanceMeters }: SpaceLoadingViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Screen isPlain isEdgeToEdge>
      <Photo url={card.thumbnailUrl} width="100%" height={PHOTO_HEIGHT} borderRadius={0} />
      <SpacePanel space={card} distanceMeters={distanceMeters}>
        <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4">
          <Skeleton className="h-[72px]" />
          <Skeleton className="h-12" />
          <Skeleton className="h-24" />
        </View>
      </SpacePanel>
      <View className="absolute left-4" style={{ top: insets.top + 8 }}>
        <IconActionButton
          icon="chevron-back"
          label={t('common.back')}
          variant="floating"
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}
