import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stars } from './Stars';

import { Card, Text } from '@/components/common';
import type { RatingCount } from '@/services/reviewService';
import { formatNumber } from '@/utils/numbers';

export function RatingDistribution({ ratings }: { ratings: RatingCount[] }) {
  const { t } = useTranslation();
  const totalCount = ratings.reduce((sum, row) => sum + row.reviewCount, 0);
  if (totalCount === 0) {
    return null;
  }
  const average = ratings.reduce((sum, row) => sum + row.rating * row.reviewCount, 0) / totalCount;

  return (
    <Card className="mb-3 flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
      <View className="items-center gap-1">
        <Text variant="display">{formatNumber(average, 1)}</Text>
        <Stars rating={average} />
        <Text variant="caption">{t('reviews.reviewCount', { count: totalCount })}</Text>
      </View>
      <View className="grow basis-1/2 gap-0.5">
        {ratings.map(({ rating, reviewCount }) => (
          <View
            key={rating}
            accessible
            aria-label={`${t('reviews.starCount', { count: rating })}: ${t('reviews.reviewCount', { count: reviewCount })}`}
            className="flex-row items-center gap-2">
            <Text variant="label">{rating}</Text>
            <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-surfaceVariant">
              <View
                className="h-full rounded-full bg-accent"
                style={{ width: `${(100 * reviewCount) / totalCount}%` }}
              />
            </View>
            <Text variant="caption" className="min-w-6 text-right">
              {formatNumber(reviewCount)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
