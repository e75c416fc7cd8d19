import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewItem } from './ReviewItem';

import { Button, InlineAlert, RetryAlert, Skeleton, Text } from '@/components/common';
import { useSpaceReviews } from '@/hooks/reviews/useSpaceReviews';
import type { Space } from '@/services/spaceService';
import { formatNumber } from '@/utils/numbers';

const SHOWN_REVIEW_COUNT = 3;

function LatestReviewList({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const { data, isFetching, isPaused, refetch } = useSpaceReviews(spaceId);
  const reviews = data?.pages[0]?.results.slice(0, SHOWN_REVIEW_COUNT);

  if (!reviews && isPaused) {
    return <InlineAlert tone="neutral" icon="cloud-offline" message={t('common.offlineMessage')} />;
  }
  if (!reviews) {
    return isFetching ? (
      <Skeleton className="h-16" />
    ) : (
      <RetryAlert tone="neutral" message={t('reviews.loadFailed')} onRetry={refetch} />
    );
  }
  return (
    <View className="gap-4">
      {reviews.map((review) => (
        <ReviewItem key={review.id} review={review} maxLineCount={3} />
      ))}
    </View>
  );
}

export function LatestReviews({ space }: { space: Space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReviews = space.ratingCount > 0;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="subtitle">
          {t('reviews.title')}
        </Text>
        {hasReviews && (
          <Button
            label={t('reviews.seeAll', { total: formatNumber(space.ratingCount) })}
            variant="text"
            size="small"
            className="-my-2 -mr-4"
            onPress={() => navigation.navigate('SpaceReviews', { spaceId: space.id })}
          />
        )}
      </View>
      <View className="mt-1">
        {hasReviews ? (
          <LatestReviewList spaceId={space.id} />
        ) : (
          <Text color="onSurfaceVariant">{t('reviews.emptyMessage')}</Text>
        )}
      </View>
    </View>
  );
}
