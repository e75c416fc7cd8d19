import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { formatWeekdays } from '@/utils/series';
import { formatDate } from '@/utils/time';

/** Marks a series or an extension. Renders nothing for any other booking. */
export function BookingKindLabel({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const { series, originalBookingId, space } = booking;
  if (!series && !originalBookingId) {
    return null;
  }
  const label = series
    ? t('series.summary', {
        count: series.dayCount,
        weekdays: formatWeekdays(series.weekdays),
        lastDate: formatDate(series.lastStart, space.timeZone),
      })
    : t('extensions.label');

  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={series ? 'repeat' : 'add-circle-outline'}
        size={16}
        color="primary"
        scalesWithText
      />
      <Text variant="label" color="primary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
