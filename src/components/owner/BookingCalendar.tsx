import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MarkedDates, MonthCalendar } from './MonthCalendar';
import { OwnerBookingRow } from './OwnerBookingRow';
import { SectionFallback } from './SectionFallback';

import { BOOKING_STATUS_STYLES, Card, ListGroup, ListRow, Text } from '@/components/common';
import { useCalendarBookings } from '@/hooks/owner/useCalendarBookings';
import type { BookingSummary } from '@/services/bookingService';
import { tones, useTheme } from '@/theme/theme';
import { formatCalendarDate, getMonth, getToday } from '@/utils/calendarDates';

function useBookingMarks(bookingsByDate: Record<string, BookingSummary[]> = {}): MarkedDates {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function buildMark(bookings: BookingSummary[]) {
    return {
      accessibilityLabel: t('owner.calendar.bookingCount', { count: bookings.length }),
      dots: bookings.map(({ id, status }) => ({
        key: id,
        color: colors[tones[BOOKING_STATUS_STYLES[status].tone].content],
      })),
    };
  }

  return Object.fromEntries(
    Object.entries(bookingsByDate).map(([date, bookings]) => [date, buildMark(bookings)])
  );
}

function DayBookings({ bookings = [] }: { bookings: BookingSummary[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {bookings.length === 0 && (
        <ListRow icon="calendar-clear-outline" title={t('owner.calendar.noBookings')} />
      )}
      {bookings.map((booking) => (
        <OwnerBookingRow
          key={booking.id}
          booking={booking}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      ))}
    </ListGroup>
  );
}

/** A month of bookings and the list of the selected day. Without `spaceId`, for all spaces. */
export function BookingCalendar({ spaceId }: { spaceId: string | undefined }) {
  const { t } = useTranslation();
  const today = getToday();
  const [date, setDate] = useState(today);
  const query = useCalendarBookings(getMonth(date), spaceId);
  const marks = useBookingMarks(query.data);

  return (
    <>
      <Card padding="none" className="py-1">
        <MonthCalendar
          month={getMonth(date)}
          markedDates={{ ...marks, [date]: { ...marks[date], selected: true } }}
          onMonthChange={(month) => setDate(month === getMonth(today) ? today : `${month}-01`)}
          onDatePress={setDate}
        />
      </Card>
      <Text role="heading" variant="label" color="onSurfaceVariant" className="mt-1">
        {date === today
          ? t('owner.calendar.today', { day: formatCalendarDate(date) })
          : formatCalendarDate(date)}
      </Text>
      {query.data ? (
        <DayBookings bookings={query.data[date]} />
      ) : (
        <SectionFallback query={query} errorMessage={t('owner.calendar.loadFailed')} />
      )}
    </>
  );
}
