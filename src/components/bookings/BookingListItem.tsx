import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BookingStatusChip,
  Button,
  Card,
  Divider,
  Icon,
  Photo,
  Text,
  Touchable,
} from '@/components/common';
import { BookingKindLabel } from '@/components/series/BookingKindLabel';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useNow } from '@/hooks/common/useNow';
import type { BookingSummary } from '@/services/bookingService';
import { getStatusDeadline } from '@/utils/bookingDeadlines';
import { formatMoney } from '@/utils/numbers';
import { getSeriesTotal } from '@/utils/series';
import { formatDuration, formatPeriod } from '@/utils/time';

const REFRESH_INTERVAL_MS = 10_000;

type BookingProps = { booking: BookingSummary };

function useTimeLeft(booking: BookingSummary): string {
  const now = useNow(REFRESH_INTERVAL_MS);
  const deadline = booking.status === 'active' ? booking.combinedEnd : getStatusDeadline(booking);
  return formatDuration(Date.parse(deadline ?? booking.end) - now);
}

function PaymentFooter({ booking }: BookingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const duration = useTimeLeft(booking);

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <View className="shrink flex-row items-center gap-1.5 pl-1">
        <Icon name="time" size={17} color="warning" scalesWithText />
        <Text variant="label" color="warning" className="shrink">
          {isOnline ? t('bookings.list.payWithin', { duration }) : t('bookings.payment.offline')}
        </Text>
      </View>
      <Button
        label={t('bookings.payment.pay', { amount: formatMoney(getSeriesTotal(booking)) })}
        size="small"
        isDisabled={!isOnline}
        className="shrink grow"
        onPress={() =>
          navigation.navigate('BookingDetail', { bookingId: booking.id, startsPayment: true })
        }
      />
    </View>
  );
}

function TimeLeftFooter({ booking }: BookingProps) {
  const { t } = useTranslation();
  const duration = useTimeLeft(booking);
  const isRequest = booking.status === 'requested';

  return (
    <>
      <Divider />
      <View className="flex-row items-center gap-1.5 pl-1">
        <Icon
          name={isRequest ? 'hourglass-outline' : 'time-outline'}
          size={16}
          scalesWithText
          color="onSurfaceVariant"
        />
        <Text variant="caption" className="flex-1">
          {isRequest
            ? t('bookings.list.answerWithin', { name: booking.owner.name, duration })
            : t('bookings.timeLeft', { duration })}
        </Text>
      </View>
    </>
  );
}

export function BookingListItem({ booking }: BookingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { space, status } = booking;

  return (
    <Card padding="compact" className="gap-3">
      <Touchable
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        className="flex-row items-center gap-3">
        {!isLargeText && <Photo url={space.coverThumbnailUrl} width={76} height={76} />}
        <View className="flex-1 gap-0.5">
          <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <BookingStatusChip status={status} />
            <Text variant="bodyBold">{formatMoney(getSeriesTotal(booking))}</Text>
          </View>
          <Text variant="bodyBold" numberOfLines={2}>
            {space.title || t('bookings.deletedSpace')}
          </Text>
          <Text variant="caption">{formatPeriod(booking, space.timeZone)}</Text>
          <BookingKindLabel booking={booking} />
        </View>
      </Touchable>
      {booking.allowedActions.includes('pay') && <PaymentFooter booking={booking} />}
      {(status === 'requested' || status === 'active') && <TimeLeftFooter booking={booking} />}
    </Card>
  );
}
