import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingCard } from './FloatingCard';
import { SpaceCaption } from './SpaceCaption';
import { SpaceHighlight } from './SpaceHighlight';

import {
  Button,
  Icon,
  InlineAlert,
  Photo,
  Rating,
  Skeleton,
  Text,
  Touchable,
} from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useOpenSpace } from '@/hooks/search/useOpenSpace';
import type { SearchOrigin } from '@/hooks/search/useSearchParameters';
import { useSpaceCard } from '@/hooks/search/useSpaceCard';
import { useSpace } from '@/hooks/space/useSpace';
import type { Schemas } from '@/services/apiTypes';
import type { Pin, SpaceCard } from '@/services/searchService';
import { useMarkerStore } from '@/stores/markerStore';
import { useSearchStore } from '@/stores/searchStore';
import { getErrorMessage } from '@/utils/apiError';
import { getDuration } from '@/utils/bookingPeriods';
import { getNow } from '@/utils/clock';
import { formatMoney } from '@/utils/numbers';
import { formatDate, formatDuration, formatTime, getZonedTime } from '@/utils/time';

const PHOTO_SIZE = 108;

function PriceLine({ card }: { card: SpaceCard }) {
  const { t } = useTranslation();
  const period = useSearchStore((state) => state.filters.period);
  const hourlyPrice = t('common.pricePerHour', { price: formatMoney(card.pricePerHour) });
  if (!period || card.total === null) {
    return <Text variant="subtitle">{hourlyPrice}</Text>;
  }
  const duration = formatDuration(getDuration(period));

  return (
    <Text variant="subtitle" className="shrink">
      {formatMoney(card.total)}{' '}
      <Text variant="caption">{t('search.totalDetails', { duration, hourlyPrice })}</Text>
    </Text>
  );
}

function OnlinePreview({ spaceId, origin }: { spaceId: string; origin: SearchOrigin }) {
  const { t } = useTranslation();
  const { data: card, error, refetch } = useSpaceCard(spaceId, origin?.coordinates);
  const openSpace = useOpenSpace(origin);

  if (card) {
    return (
      <Touchable onPress={() => openSpace(card)} className="flex-row items-center gap-3">
        <Photo url={card.thumbnailUrl} width={PHOTO_SIZE} height={PHOTO_SIZE} />
        <View className="flex-1 gap-2">
          <SpaceCaption space={card} />
          <View className="flex-row flex-wrap items-center gap-2">
            <Rating average={card.ratingAvg} count={card.ratingCount} />
            <SpaceHighlight space={card} />
          </View>
          <View className="flex-row items-center justify-between gap-1">
            <PriceLine card={card} />
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </View>
        </View>
      </Touchable>
    );
  }
  if (error) {
    return (
      <InlineAlert
        tone="error"
        message={getErrorMessage(error)}
        action={<Button label={t('common.retry')} variant="text" size="small" onPress={refetch} />}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="flex-row gap-3">
      <Skeleton className="size-[108px]" />
      <View className="flex-1 justify-center gap-3">
        <Skeleton className="h-5 w-4/5" />
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-5 w-2/5" />
      </View>
    </View>
  );
}

function OfflinePreview({ pin, space }: { pin: Pin; space: Schemas['Space'] | undefined }) {
  const { t } = useTranslation();
  const savedAt = useMarkerStore((state) => state.savedAt);
  const savedLabel = getZonedTime(savedAt).isSame(getNow(), 'day')
    ? t('search.savedAt', { time: formatTime(savedAt) })
    : t('search.savedOn', { date: formatDate(savedAt) });

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Photo url={space?.photos[0]?.thumbnailUrl} width={56} height={56} />
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={1}>
            {space?.title ?? t('search.unnamedSpace')}
          </Text>
          <Text variant="caption">
            {t('common.pricePerHour', { price: formatMoney(pin.pricePerHour) })} · {savedLabel}
          </Text>
        </View>
      </View>
      <Button
        label={t('search.connectToBook')}
        icon="cloud-offline-outline"
        isDisabled
        onPress={() => undefined}
      />
    </View>
  );
}

/** The mini card of the selected pin. */
export function SpacePreviewCard({ pin, origin }: { pin: Pin; origin: SearchOrigin }) {
  const isOnline = useIsOnline();
  // Loading the space now lets its screen open at once, and keeps it for offline use.
  const { data: space } = useSpace(pin.id);

  return (
    <FloatingCard aria-live="polite">
      {isOnline ? (
        <OnlinePreview key={pin.id} spaceId={pin.id} origin={origin} />
      ) : (
        <OfflinePreview pin={pin} space={space} />
      )}
    </FloatingCard>
  );
}
