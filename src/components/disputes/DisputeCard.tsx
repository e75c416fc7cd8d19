import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Photo, StatusChip, Text, Touchable } from '@/components/common';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { Dispute } from '@/services/disputeService';
import { formatMoney } from '@/utils/numbers';
import { formatDate } from '@/utils/time';

const THUMBNAIL_SIZE = 56;

const STATUS_STYLES = {
  open: { tone: 'warning', icon: 'shield-half' },
  resolved: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'neutral', icon: 'close-circle' },
} as const;

function DisputePhotos({ photos }: Pick<Dispute, 'photos'>) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ id, thumbnailUrl }, index) => (
        <Touchable
          key={id}
          aria-label={t('space.photo', { number: index + 1, total: photos.length })}
          onPress={() => setViewedIndex(index)}>
          <Photo
            url={thumbnailUrl}
            cacheKey={`${id}-thumbnail`}
            width={THUMBNAIL_SIZE}
            height={THUMBNAIL_SIZE}
          />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos.map(({ id, url }) => ({ url, cacheKey: id }))}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

function Decision({ dispute: { resolution, refundAmount } }: { dispute: Dispute }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1 rounded-field bg-surfaceVariant p-3">
      <Text variant="label" color="onSurfaceVariant">
        {t('disputes.card.decision')}
      </Text>
      {resolution ? <Text selectable>{resolution}</Text> : null}
      <Text variant="bodyBold">
        {refundAmount
          ? t('disputes.card.refund', { amount: formatMoney(refundAmount) })
          : t('disputes.card.noRefund')}
      </Text>
    </View>
  );
}

export function DisputeCard({ dispute, timeZone }: { dispute: Dispute; timeZone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, text, photos, threadId } = dispute;
  const isOpen = status === 'open';

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip {...STATUS_STYLES[status]} label={t(`disputes.statuses.${status}`)} />
        <Text variant="caption">{formatDate(dispute.createdAt, timeZone)}</Text>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="subtitle">
          {t(`disputes.reasons.${dispute.reason}`)}
        </Text>
        {text ? <Text color="onSurfaceVariant">{text}</Text> : null}
      </View>
      {photos.length > 0 && <DisputePhotos photos={photos} />}
      {isOpen ? (
        <Text variant="caption">
          {t(dispute.isUrgent ? 'disputes.card.urgent' : 'disputes.card.inReview')}
        </Text>
      ) : (
        <Decision dispute={dispute} />
      )}
      <Button
        label={t(isOpen ? 'disputes.card.writeToSupport' : 'disputes.card.readChat')}
        icon="chatbubble-outline"
        variant={isOpen ? 'tonal' : 'neutral'}
        size="small"
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
    </Card>
  );
}
