import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Text } from '@/components/common';
import type { IsoPeriod } from '@/utils/bookingPeriods';
import { formatDay, formatDuration, formatTime, formatTimeZoneLabel } from '@/utils/time';

/** Start, duration and end, in the time zone of the space. */
export function BookingPeriod({ period, timeZone }: { period: IsoPeriod; timeZone: string }) {
  const { t } = useTranslation();
  const { start, end } = period;
  const zoneLabel = formatTimeZoneLabel(start, timeZone);

  return (
    <View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" className="flex-1">
          {formatDay(start, timeZone)}
        </Text>
        <Text variant="caption" className="flex-1 text-right">
          {formatDay(end, timeZone)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="title">{formatTime(start, timeZone)}</Text>
        <Divider className="flex-1" />
        <Text variant="label" color="onSurfaceVariant" className="shrink text-center">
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
