import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/common';
import { playSelectionHaptic } from '@/utils/haptics';

const RATINGS = [1, 2, 3, 4, 5] as const;

export type RatingValue = (typeof RATINGS)[number];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'accent' : 'outline'}
    />
  );
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', { value: rating })}
      className="flex-row">
      {RATINGS.map((value) => (
        <Star key={value} isFilled={value <= rating} size={14} />
      ))}
    </View>
  );
}

type StarInputProps = { rating?: RatingValue; onChange: (rating: RatingValue) => void };

export function StarInput({ rating, onChange }: StarInputProps) {
  const { t } = useTranslation();

  function selectRating(value: RatingValue) {
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View role="radiogroup" className="flex-row justify-center">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('reviews.starCount', { count: value })}
          aria-checked={value === rating}
          onPress={() => selectRating(value)}
          className="size-12 items-center justify-center">
          <Star isFilled={value <= (rating ?? 0)} size={34} />
        </Touchable>
      ))}
    </View>
  );
}
