import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthCalendar } from './MonthCalendar';
import { SectionFallback } from './SectionFallback';

import { Button, InlineAlert, ListGroup, ListRow, Text } from '@/components/common';
import type { useCalendarBookings } from '@/hooks/owner/useCalendarBookings';
import { useClosedDates } from '@/hooks/owner/useClosedDates';
import { formatCalendarDate, getMonth, getToday } from '@/utils/calendarDates';
import { filterClosedSpaces, getClosure } from '@/utils/closedDates';

type DayProps = { date: string; spaceId: string | undefined };

function DayHeading({ date, spaceId }: DayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatCalendarDate(date);

  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {date === getToday() ? t('owner.calendar.today', { day }) : day}
      </Text>
      <Button
        label={t('owner.closedDates.title')}
        icon="lock-closed-outline"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('ClosedDates', { spaceId, date })}
        className="-mx-4"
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

type BookingCalendarProps = {
  spaceId: string | undefined;
  /** The bookings in the month of `selectedDate`. */
  query: ReturnType<typeof useCalendarBookings>;
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

/** A month of bookings and closed dates. The caller lists the selected date's bookings below it. */
export function BookingCalendar(props: BookingCalendarProps) {
  const { spaceId, query, selectedDate, onSelectDate } = props;
  const { t } = useTranslation();
  const today = getToday();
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
        onMonthChange={(month) => onSelectDate(month === getMonth(today) ? today : `${month}-01`)}
        onDatePress={onSelectDate}
      />
      <DayHeading date={selectedDate} spaceId={spaceId} />
      <DayClosure date={selectedDate} spaceId={spaceId} />
      {!query.data && (
        <SectionFallback query={query} errorMessage={t('owner.calendar.loadFailed')} />
      )}
      {query.data && !query.data[selectedDate] && (
        <ListGroup>
          <ListRow icon="calendar-clear-outline" title={t('owner.calendar.noBookings')} />
        </ListGroup>
      )}
    </>
  );
}
