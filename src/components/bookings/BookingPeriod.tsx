import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Text } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { formatDay, formatDuration, formatTime, formatTimeZoneLabel } from '@/utils/time';

/** Start, duration and end, in the time zone of the space. */
export function BookingPeriod({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { start, end } = booking;
  const { timeZone } = booking.space;
  const zoneLabel = formatTimeZoneLabel(start, timeZone);

  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption">{formatDay(start, timeZone)}</Text>
        <Text variant="caption">{formatDay(end, timeZone)}</Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="title">{formatTime(start, timeZone)}</Text>
        <Divider className="flex-1" />
        <Text variant="label" color="onSurfaceVariant" className="shrink">
          {formatDuration(Date.parse(end) - Date.parse(start))}
        </Text>
        <Divider className="flex-1" />
        <Text variant="title">{formatTime(end, timeZone)}</Text>
      </View>
      {zoneLabel && (
        <Text variant="caption" className="text-center">
          {t('bookings.localTime', { zone: zoneLabel })}
        </Text>
      )}
    </View>
  );
}
