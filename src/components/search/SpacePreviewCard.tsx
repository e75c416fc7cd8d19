import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingCard } from './FloatingCard';
import { LoadErrorNotice } from './LoadErrorNotice';
import { OfflineSpacePreview } from './OfflineSpacePreview';
import { SpaceCaption } from './SpaceCaption';
import { SpaceCardSkeleton } from './SpaceCardSkeleton';
import { SpaceHighlight } from './SpaceHighlight';

import { Icon, Photo, Rating, Text, Touchable } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useOpenSpace } from '@/hooks/search/useOpenSpace';
import type { SearchOrigin } from '@/hooks/search/useSearchParameters';
import { useSpaceCard } from '@/hooks/search/useSpaceCard';
import { useSpace } from '@/hooks/space/useSpace';
import type { Pin, SpaceCard } from '@/services/searchService';
import { useSearchStore } from '@/stores/searchStore';
import { getDuration } from '@/utils/bookingPeriods';
import { formatMoney } from '@/utils/numbers';
import { formatDuration } from '@/utils/time';

function PriceLine({ card }: { card: SpaceCard }) {
  const { t } = useTranslation();
  const period = useSearchStore((state) => state.filters.period);
  const hourlyPrice = t('common.pricePerHour', { price: formatMoney(card.pricePerHour) });
  if (!period || card.total === null) {
    return (
      <Text variant="subtitle" className="shrink">
        {hourlyPrice}
      </Text>
    );
  }
  const duration = formatDuration(getDuration(period));

  return (
    <Text variant="subtitle" className="shrink">
      {formatMoney(card.total)}{' '}
      <Text variant="caption">{t('search.totalDetails', { duration, hourlyPrice })}</Text>
    </Text>
  );
}

function CardContent({ card, onPress }: { card: SpaceCard; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="flex-row items-start gap-3">
      <Photo url={card.thumbnailUrl} width={92} height={92} />
      <View className="flex-1 gap-1.5">
        <SpaceCaption space={card} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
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

function OnlinePreview({ spaceId, origin }: { spaceId: string; origin: SearchOrigin }) {
  const { t } = useTranslation();
  const { data: card, error, refetch } = useSpaceCard(spaceId, origin?.coordinates);
  const openSpace = useOpenSpace(origin);

  if (!card && error) {
    return <LoadErrorNotice title={t('space.loadFailed')} error={error} onRetry={refetch} />;
  }
  return (
    <FloatingCard>
      {card ? (
        <CardContent card={card} onPress={() => openSpace(card)} />
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <SpaceCardSkeleton />
        </View>
      )}
    </FloatingCard>
  );
}

/** The mini card of the selected pin. */
export function SpacePreviewCard({ pin, origin }: { pin: Pin; origin: SearchOrigin }) {
  const isOnline = useIsOnline();
  // Loading the space now lets its screen open at once, and keeps it for offline use.
  const { data: space } = useSpace(pin.id);

  return isOnline ? (
    <OnlinePreview key={pin.id} spaceId={pin.id} origin={origin} />
  ) : (
    <OfflineSpacePreview pin={pin} space={space} />
  );
}
