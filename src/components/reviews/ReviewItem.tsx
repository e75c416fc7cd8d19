import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stars } from './Stars';

import { Avatar, Text } from '@/components/common';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { Review } from '@/services/reviewService';
import { useSessionStore } from '@/stores/sessionStore';
import { formatDate } from '@/utils/time';

export function ReviewItem({ review, maxLineCount }: { review: Review; maxLineCount?: number }) {
  const { t } = useTranslation();
  const isOwn = useSessionStore((state) => state.session?.userId === review.authorId);
  const authorName = review.author.name || t('common.deletedUser');

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} url={review.author.avatarUrl} size={36} />
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={1}>
            {authorName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars rating={review.rating} />
            <Text variant="caption">{formatDate(review.createdAt)}</Text>
          </View>
        </View>
        {!isOwn && (
          <View className="-my-1 -mr-2">
            <SafetyMenu targetType="review" targetId={review.id} user={review.author} />
          </View>
        )}
      </View>
      {review.text ? (
        <Text color="onSurfaceVariant" numberOfLines={maxLineCount}>
          {review.text}
        </Text>
      ) : null}
    </View>
  );
}
