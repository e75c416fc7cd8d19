import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthCalendar } from './MonthCalendar';
import { OwnerBookingRow } from './OwnerBookingRow';
import { SectionFallback } from './SectionFallback';

import { Button, InlineAlert, ListGroup, ListRow, Text } from '@/components/common';
import { useCalendarBookings } from '@/hooks/owner/useCalendarBookings';
import { useClosedDates } from '@/hooks/owner/useClosedDates';
import type { BookingSummary } from '@/services/bookingService';
import { formatCalendarDate, getMonth, getToday } from '@/utils/calendarDates';
import { filterClosedSpaces, getClosure } from '@/utils/closedDates';

type DayProps = { date: string; spaceId: string | undefined };

function DayHeading({ date, spaceId }: DayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatCalendarDate(date);

  return (
    <View className="-my-1.5 -mr-4 flex-row items-center gap-2">
      <Text role="heading" variant="label" color="onSurfaceVariant" className="flex-1">
        {date === getToday() ? t('owner.calendar.today', { day }) : day}
      </Text>
      <Button
        label={t('owner.closedDates.title')}
        icon="lock-closed-outline"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('ClosedDates', { spaceId, date })}
      />
    </View>
  );
}

function DayClosure({ date, spaceId }: DayProps) {
  const { t } = useTranslation();
  const query = useClosedDates(spaceId);

  if (query.isLoadingError) {
    return <SectionFallback query={query} errorMessage={t('owner.closedDates.loadFailed')} />;
  }
  const titles = filterClosedSpaces(query.data ?? [], date).map(({ title }) => title);
  if (titles.length === 0) {
    return null;
  }
  const message =
    titles.length === query.data?.length
      ? t('owner.closedDates.closedDay')
      : t('owner.closedDates.closedSpaces', { titles: titles.join(', ') });
  return <InlineAlert tone="warning" icon="lock-closed" message={message} />;
}

function DayBookings({ bookings }: { bookings: BookingSummary[] }) {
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

/** A month of bookings and closed dates, and the selected day. Without `spaceId`, for all spaces. */
export function BookingCalendar({ spaceId }: { spaceId: string | undefined }) {
  const { t } = useTranslation();
  const today = getToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const query = useCalendarBookings(getMonth(selectedDate), spaceId);
  const spaces = useClosedDates(spaceId).data ?? [];

  return (
    <>
      <MonthCalendar
        month={getMonth(selectedDate)}
        getDayState={(date) => ({
          bookings: query.data?.[date] ?? [],
          closure: getClosure(spaces, date),
          isSelected: date === selectedDate,
        })}
        onMonthChange={(month) =>
          setSelectedDate(month === getMonth(today) ? today : `${month}-01`)
        }
        onDatePress={setSelectedDate}
      />
      <DayHeading date={selectedDate} spaceId={spaceId} />
      <DayClosure date={selectedDate} spaceId={spaceId} />
      {query.data ? (
        <DayBookings bookings={query.data[selectedDate] ?? []} />
      ) : (
        <SectionFallback query={query} errorMessage={t('owner.calendar.loadFailed')} />
      )}
    </>
  );
}
