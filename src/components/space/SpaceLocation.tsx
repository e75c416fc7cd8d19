import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { MapView } from '@/components/map/MapView';
import { useDirections } from '@/hooks/space/useDirections';
import type { Space } from '@/services/spaceService';
import { useTheme } from '@/theme/theme';
import { buildSelectedPinSource } from '@/utils/search/mapSources';

const NEIGHBOURHOOD_ZOOM = 15;

function LocationMap({ space }: { space: Space }) {
  const { colors } = useTheme();
  const camera = useMemo(() => ({ center: space, zoom: NEIGHBOURHOOD_ZOOM }), [space]);
  const sources = useMemo(() => [buildSelectedPinSource(space, colors)], [space, colors]);

  return <MapView camera={camera} sources={sources} />;
}

/** A fixed map around the space, which opens directions. Its frame is empty until `isMapMounted`. */
export function SpaceLocation({ space, isMapMounted }: { space: Space; isMapMounted: boolean }) {
  const { t } = useTranslation();
  const openDirections = useDirections(space);

  return (
    <View className="gap-2">
      <Text role="heading" variant="subtitle">
        {t('space.location')}
      </Text>
      <Touchable
        aria-label={t('space.mapLabel', { address: space.address })}
        accessibilityHint={t('space.addressHint')}
        onPress={openDirections}
        className="h-44 overflow-hidden rounded-card border border-outlineVariant bg-surfaceVariant">
        {/* The map would otherwise take the drags that scroll the screen. */}
        <View aria-hidden pointerEvents="none" className="flex-1">
          {isMapMounted && <LocationMap space={space} />}
        </View>
      </Touchable>
    </View>
  );
}
