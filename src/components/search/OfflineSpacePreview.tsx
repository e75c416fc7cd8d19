import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingCard } from './FloatingCard';

import { Button, Icon, Photo, Text, Touchable } from '@/components/common';
import type { Pin } from '@/services/searchService';
import type { Space } from '@/services/spaceService';
import { useMarkerStore } from '@/stores/markerStore';
import { getNow } from '@/utils/clock';
import { formatMoney } from '@/utils/numbers';
import { formatDate, formatTime, getZonedTime } from '@/utils/time';

/** The mini card while offline. It opens `space` when the phone has saved it. */
export function OfflineSpacePreview({ pin, space }: { pin: Pin; space: Space | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedAt = useMarkerStore((state) => state.savedAt);
  const savedLabel = getZonedTime(savedAt).isSame(getNow(), 'day')
    ? t('search.savedAt', { time: formatTime(savedAt) })
    : t('search.savedOn', { date: formatDate(savedAt) });

  return (
    <FloatingCard>
      <Touchable
        disabled={!space}
        onPress={() => navigation.navigate('Space', { spaceId: pin.id })}
        className="flex-row items-center gap-3">
        <Photo url={space?.photos[0]?.thumbnailUrl} width={56} height={56} />
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={2}>
            {space?.title ?? t('search.unnamedSpace')}
          </Text>
          <Text variant="caption">
            {t('common.pricePerHour', { price: formatMoney(pin.pricePerHour) })} · {savedLabel}
          </Text>
        </View>
        {space && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </Touchable>
      <Button
        label={t('space.connectToBook')}
        icon="cloud-offline-outline"
        isDisabled
        onPress={() => undefined}
      />
    </FloatingCard>
  );
}
