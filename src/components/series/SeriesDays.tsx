import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type CalendarDay, SeriesCalendar } from './SeriesCalendar';

import { BOOKING_STATUS_STYLES } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { isUnfulfilled } from '@/utils/bookingStates';
import { getLocalDate } from '@/utils/calendarDates';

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

  return <SeriesCalendar days={days} />;
}
