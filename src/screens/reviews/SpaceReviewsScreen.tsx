import { useTranslation } from 'react-i18next';

import { AppBar, Card, EmptyView, PagedList, Screen } from '@/components/common';
import { RatingDistribution } from '@/components/reviews/RatingDistribution';
import { ReviewItem } from '@/components/reviews/ReviewItem';
import { useRatingDistribution, useSpaceReviews } from '@/hooks/reviews/useSpaceReviews';
import { useSpace } from '@/hooks/space/useSpace';
import type { ScreenProps } from '@/navigation/types';

export function SpaceReviewsScreen({ route }: ScreenProps<'SpaceReviews'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const space = useSpace(spaceId).data;
  const reviewsQuery = useSpaceReviews(spaceId);
  const ratings = useRatingDistribution(spaceId).data;

  return (
    <Screen>
      <AppBar title={t('reviews.title')} subtitle={space?.title} />
      <PagedList
        query={reviewsQuery}
        errorTitle={t('reviews.loadFailed')}
        ListHeaderComponent={ratings && <RatingDistribution ratings={ratings} />}
        renderItem={({ item: review }) => (
          <Card>
            <ReviewItem review={review} />
          </Card>
        )}
        emptyView={
          <EmptyView
            illustration="noChats"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
