import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BOOKING_STATUS_STYLES, BrandGradient, Icon, Text } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import type { BookingSummary } from '@/services/bookingService';
import { fixedColors } from '@/theme/theme';
import { getPassStatus } from '@/utils/passes';
import {
  formatDate,
  formatDay,
  formatDuration,
  formatTime,
  formatTimeZoneLabel,
  getZonedTime,
} from '@/utils/time';

function PassStatus({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const status = getPassStatus(booking, useNow(1000));
  return (
    <View className="min-h-6 shrink flex-row items-center gap-1 rounded-full bg-onGradient pl-2 pr-2.5">
      <Icon
        name={BOOKING_STATUS_STYLES[status].icon}
        size={14}
        color="gradientEnd"
        scalesWithText
      />
      <Text variant="label" className="shrink" style={{ color: fixedColors.light }}>
        {t(`common.bookingStatuses.${status}`)}
      </Text>
    </View>
  );
}

function PassCountdown({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [start, end] = [Date.parse(booking.combinedStart), Date.parse(booking.combinedEnd)];
  const hasStarted = now >= start;
  const elapsedFraction = Math.min(Math.max((now - start) / (end - start), 0), 1);

  return (
    <View accessible role="timer" className="mt-3">
      <Text variant="label" color="onGradient">
        {t(hasStarted ? 'bookings.pass.timeLeft' : 'bookings.pass.startsIn')}
      </Text>
      <Text variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {formatDuration((hasStarted ? end : start) - now)}
      </Text>
      <View className="mt-3 h-1.5 overflow-hidden rounded-full">
        <View className="absolute inset-0 bg-onGradient opacity-20" />
        <View
          className="h-full rounded-full bg-onGradient"
          style={{ width: `${elapsedFraction * 100}%` }}
        />
      </View>
    </View>
  );
}

/** The gradient part of the pass: status, countdown and period. */
export function ParkingPassHeader({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const { combinedStart: start, combinedEnd: end } = booking;
  const { timeZone } = booking.space;
  const isWithinOneDay = getZonedTime(start, timeZone).isSame(end, 'day');
  const endDate = isWithinOneDay ? '' : `${formatDate(end, timeZone)}, `;
  const dayParts = [formatDay(start, timeZone), formatTimeZoneLabel(start, timeZone)];

  return (
    <View className="overflow-hidden rounded-t-sheet p-5">
      <BrandGradient />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PassStatus booking={booking} />
        <Text variant="label" color="onGradient">
          {dayParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <PassCountdown booking={booking} />
      <View className="mt-2 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="onGradient">
          {t('bookings.pass.from', { time: formatTime(start, timeZone) })}
        </Text>
        <Text variant="label" color="onGradient">
          {t('bookings.pass.until', { time: endDate + formatTime(end, timeZone) })}
        </Text>
      </View>
    </View>
  );
}
