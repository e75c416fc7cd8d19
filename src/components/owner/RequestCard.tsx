import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestActions } from './RequestActions';

import { Avatar, Card, Icon, LicensePlate, StatusChip, Text, Touchable } from '@/components/common';
import { BookingKindLabel } from '@/components/series/BookingKindLabel';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useNow } from '@/hooks/common/useNow';
import type { IncomingBooking } from '@/services/ownerBookingService';
import { formatMoney } from '@/utils/numbers';
import { formatTimeToAnswer } from '@/utils/ownerRequests';
import { getSeriesTotal } from '@/utils/series';
import { formatDuration, formatPeriod, HOUR_MS } from '@/utils/time';

const REFRESH_INTERVAL_MS = 10_000;
const URGENT_TIME_LEFT_MS = 6 * HOUR_MS;

type RequestProps = { request: IncomingBooking };

function DeadlineChip({ request, isCompact }: RequestProps & { isCompact?: boolean }) {
  const { t } = useTranslation();
  const now = useNow(REFRESH_INTERVAL_MS);
  const deadline = request.answerDeadline ?? request.start;
  const duration = formatTimeToAnswer(deadline, now);

  return (
    <StatusChip
      tone={Date.parse(deadline) - now < URGENT_TIME_LEFT_MS ? 'warning' : 'neutral'}
      icon="time"
      label={isCompact ? duration : t('owner.requests.timeToAnswer', { duration })}
    />
  );
}

export function RequestCard({ request }: RequestProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { driver, space, driverCompletedBookingCount: count } = request;
  const dayDuration = formatDuration(Date.parse(request.end) - Date.parse(request.start));
  const duration = request.series ? `${request.series.dayCount} × ${dayDuration}` : dayDuration;

  return (
    <Card className="gap-3">
      <Touchable
        onPress={() => navigation.navigate('BookingDetail', { bookingId: request.id })}
        className="gap-3">
        <View className="flex-row items-center gap-3">
          {!isLargeText && <Avatar name={driver.name} url={driver.avatarUrl} />}
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="bodyBold" numberOfLines={2} className="shrink">
                {driver.name}
              </Text>
              <DeadlineChip request={request} />
            </View>
            <Text variant="caption">
              {count > 0
                ? t('owner.requests.completedBookings', { count })
                : t('owner.requests.firstBooking')}
            </Text>
          </View>
        </View>
        <View>
          <Text variant="bodyBold">{formatPeriod(request, space.timeZone)}</Text>
          <BookingKindLabel booking={request} />
          <Text variant="caption" numberOfLines={2}>
            {space.title}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="subtitle">
            {formatMoney(getSeriesTotal(request))}
            <Text variant="caption">{` · ${duration}`}</Text>
          </Text>
          <LicensePlate plate={request.plate} />
        </View>
        {request.note ? (
          <View className="rounded-field bg-surfaceVariant px-3 py-2">
            <Text>{request.note}</Text>
          </View>
        ) : null}
      </Touchable>
      <RequestActions booking={request} size="small" />
    </Card>
  );
}

type CollapsedRequestCardProps = RequestProps & { onExpand: (requestId: string) => void };

export function CollapsedRequestCard({ request, onExpand }: CollapsedRequestCardProps) {
  const isNarrow = useIsNarrowWindow();
  const { driver, space } = request;

  return (
    <Touchable aria-expanded={false} onPress={() => onExpand(request.id)}>
      <Card padding="compact" className="flex-row items-center gap-3 px-4">
        {!isNarrow && <Avatar name={driver.name} url={driver.avatarUrl} size={36} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink flex-row">
              <Text variant="bodyBold" numberOfLines={1} className="shrink">
                {driver.name}
              </Text>
              <Text variant="bodyBold">{` · ${formatMoney(getSeriesTotal(request))}`}</Text>
            </View>
            <DeadlineChip request={request} isCompact />
          </View>
          <Text variant="caption">{formatPeriod(request, space.timeZone)}</Text>
          <Text variant="caption" numberOfLines={1}>
            {space.title}
          </Text>
          <BookingKindLabel booking={request} />
        </View>
        <Icon name="chevron-down" size={18} color="outline" />
      </Card>
    </Touchable>
  );
}
