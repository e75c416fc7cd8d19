import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Touchable } from '@/components/common';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatNumber } from '@/utils/numbers';

const RATINGS = [1, 2, 3, 4, 5] as const;

export type RatingValue = (typeof RATINGS)[number];

/** The name of the icon at `position`, with `rating` rounded to half a star. */
function getStarIcon(position: RatingValue, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= position) {
    return 'star';
  }
  return roundedRating > position - 1 ? 'star-half' : 'star-outline';
}

function Star({ position, rating, size }: { position: RatingValue; rating: number; size: number }) {
  const name = getStarIcon(position, rating);
  return <Icon name={name} size={size} color={name === 'star-outline' ? 'outline' : 'accent'} />;
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', {
        value: formatNumber(rating, Number.isInteger(rating) ? 0 : 1),
      })}
      className="flex-row">
      {RATINGS.map((value) => (
        <Star key={value} position={value} rating={rating} size={14} />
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
          <Star position={value} rating={rating ?? 0} size={34} />
        </Touchable>
      ))}
    </View>
  );
}
