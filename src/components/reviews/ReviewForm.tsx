import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RatingValue, StarInput } from './Stars';

import { Button, RefusalAlert, Text, TextField } from '@/components/common';
import { useCreateReview } from '@/hooks/reviews/useBookingReview';

const MAX_TEXT_LENGTH = 1000;

type ReviewFormProps = {
  bookingId: string;
  rating: RatingValue;
  initialText: string;
  onRatingChange: (rating: RatingValue) => void;
  onTextChange: (text: string) => void;
};

export function ReviewForm(props: ReviewFormProps) {
  const { rating, onRatingChange, onTextChange } = props;
  const { t } = useTranslation();
  const creation = useCreateReview(props.bookingId);
  const [text, setText] = useState(props.initialText);

  return (
    <>
      <StarInput rating={rating} onChange={onRatingChange} />
      <Text variant="bodyBold" className="-mt-2 text-center">
        {t(`reviews.ratingNames.${rating}`)}
      </Text>
      <TextField
        multiline
        label={t('reviews.textLabel')}
        placeholder={t('reviews.textPlaceholder')}
        hint={t('reviews.textHint')}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={(value) => {
          setText(value);
          onTextChange(value);
        }}
      />
      <RefusalAlert error={creation.refusal} />
      <Button
        label={t('reviews.publish')}
        offlineLabel={t('reviews.connectToPublish')}
        isBusy={creation.isPending}
        onPress={() => creation.mutate({ rating, text })}
      />
    </>
  );
}
