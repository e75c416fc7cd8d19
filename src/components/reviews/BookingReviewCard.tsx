import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewForm } from './ReviewForm';
import { ReviewItem } from './ReviewItem';
import { type RatingValue, StarInput } from './Stars';

import { Card, InlineAlert, RetryAlert, Sheet, Text } from '@/components/common';
import { useBookingReview } from '@/hooks/reviews/useBookingReview';

type BookingReviewCardProps = { bookingId: string; spaceTitle: string };

/** Holds the draft, so that closing the sheet loses neither the rating nor the text. */
function ReviewPrompt({ bookingId, spaceTitle }: BookingReviewCardProps) {
  const { t } = useTranslation();
  const [rating, setRating] = useState<RatingValue>();
  const [text, setText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(selectedRating: RatingValue) {
    setRating(selectedRating);
    setIsSheetOpen(true);
  }

  return (
    <Card className="items-center gap-1">
      <Text role="heading" variant="subtitle" className="text-center">
        {t('reviews.promptTitle')}
      </Text>
      <Text variant="caption" className="text-center">
        {t(rating ? 'reviews.unpublished' : 'reviews.promptMessage')}
      </Text>
      <StarInput rating={rating} onChange={openSheet} />
      {rating && (
        <Sheet isOpen={isSheetOpen} title={spaceTitle} onClose={() => setIsSheetOpen(false)}>
          <ReviewForm
            bookingId={bookingId}
            rating={rating}
            initialText={text}
            onRatingChange={setRating}
            onTextChange={setText}
          />
        </Sheet>
      )}
    </Card>
  );
}

/** For the driver of a completed booking: the prompt to review it, and then their review. */
export function BookingReviewCard(props: BookingReviewCardProps) {
  const { t } = useTranslation();
  const { data: review, isLoadingError, refetch } = useBookingReview(props.bookingId);

  if (isLoadingError) {
    return <RetryAlert tone="neutral" message={t('reviews.loadFailed')} onRetry={refetch} />;
  }
  if (review === undefined) {
    return null;
  }
  if (review === null) {
    return <ReviewPrompt {...props} />;
  }
  return (
    <Card className="gap-3">
      <Text role="heading" variant="subtitle">
        {t('reviews.yourReview')}
      </Text>
      <ReviewItem review={review} />
      {review.hidden && <InlineAlert tone="neutral" message={t('reviews.hiddenByStaff')} />}
    </Card>
  );
}
