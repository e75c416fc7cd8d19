import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarDay, SeriesCalendar, WeekdayHeader } from './SeriesCalendar';

import { BOOKING_STATUS_STYLES, Card, Text } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { isUnfulfilled } from '@/utils/bookingStates';
import { getLocalDate } from '@/utils/calendarDates';
import { formatDate } from '@/utils/time';

/** Every day of the booking's series with its status. Once paid, each day opens its own booking. */
export function SeriesDays({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaid = booking.paymentId !== null;

  const days = booking.seriesDays.map(({ id, start, status }): CalendarDay => {
    const isCurrent = isPaid && id === booking.id;
    const openDay = () =>
      navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: id }));
    return {
      ...BOOKING_STATUS_STYLES[status],
      date: getLocalDate(start, booking.space.timeZone),
      stateLabel: t(`common.bookingStatuses.${status}`),
      isSkipped: isUnfulfilled(status),
      isCurrent,
      onPress: isPaid && !isCurrent ? openDay : undefined,
    };
  });

  return (
    <View className="gap-1.5">
      <WeekdayHeader />
      <SeriesCalendar days={days} />
    </View>
  );
}

export function SeriesDaysCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { timeZone } = booking.space;
  const [firstDay, lastDay] = [booking.seriesDays[0], booking.seriesDays.at(-1)];
  if (!booking.paymentId || !firstDay || !lastDay) {
    return null;
  }
  const range = `${formatDate(firstDay.start, timeZone)} – ${formatDate(lastDay.start, timeZone)}`;

  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="bodyBold">
          {`${t('series.title')} · ${range}`}
        </Text>
        <Text variant="caption">{t('series.openDayHint')}</Text>
      </View>
      <SeriesDays booking={booking} />
    </Card>
  );
}
