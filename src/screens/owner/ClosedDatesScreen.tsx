import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen, ScreenScrollView, Text } from '@/components/common';
import { ClosureActions } from '@/components/owner/ClosureActions';
import { MonthCalendar } from '@/components/owner/MonthCalendar';
import { RemainingBookings } from '@/components/owner/RemainingBookings';
import { SpaceFilter } from '@/components/owner/SpaceFilter';
import { useCalendarBookings } from '@/hooks/owner/useCalendarBookings';
import { useClosedDates, useClosureConflicts } from '@/hooks/owner/useClosedDates';
import { useDateRange } from '@/hooks/owner/useDateRange';
import type { ScreenProps } from '@/navigation/types';
import { addDays, formatDateRange, getMonth, getToday } from '@/utils/calendarDates';
import { getClosure } from '@/utils/closedDates';

const MAX_DAYS_AHEAD = 365;

function getLastEditableDate(): string {
  return addDays(getToday(), MAX_DAYS_AHEAD);
}

function isEditableDate(date: string): boolean {
  return date >= getToday() && date <= getLastEditableDate();
}

export function ClosedDatesScreen({ navigation, route }: ScreenProps<'ClosedDates'>) {
  const { t } = useTranslation();
  const { spaceId, date: requestedDate } = route.params;
  const initialDate = requestedDate && isEditableDate(requestedDate) ? requestedDate : getToday();
  const [month, setMonth] = useState(getMonth(initialDate));
  const { range, selectDate } = useDateRange(initialDate);
  const closure = { spaceId, ...range };
  const spacesQuery = useClosedDates(spaceId);
  const conflictsQuery = useClosureConflicts(closure);
  const bookingsByDate = useCalendarBookings(month, spaceId).data;
  const spaces = spacesQuery.data;

  return (
    <Screen>
      <AppBar title={t('owner.closedDates.title')} subtitle={spaceId && spaces?.[0]?.title} />
      {spaces ? (
        <>
          <ScreenScrollView>
            <Text color="onSurfaceVariant">{t('owner.closedDates.description')}</Text>
            <SpaceFilter
              spaceId={spaceId}
              onChange={(id) => navigation.setParams({ spaceId: id })}
            />
            <MonthCalendar
              month={month}
              firstMonth={getMonth(getToday())}
              lastMonth={getMonth(getLastEditableDate())}
              getDayState={(date) => ({
                bookings: bookingsByDate?.[date] ?? [],
                closure: getClosure(spaces, date),
                isSelected: date >= range.firstDate && date <= range.lastDate,
                isDisabled: !isEditableDate(date),
              })}
              onMonthChange={setMonth}
              onDatePress={selectDate}
            />
            <Text role="heading" aria-live="polite" variant="subtitle">
              {formatDateRange(range.firstDate, range.lastDate)}
            </Text>
            <RemainingBookings
              query={conflictsQuery}
              onBookingPress={(bookingId) => navigation.navigate('BookingDetail', { bookingId })}
            />
            <Text variant="caption">{t('owner.closedDates.consequence')}</Text>
          </ScreenScrollView>
          <ClosureActions closure={closure} spaces={spaces} />
        </>
      ) : (
        <QueryFallback query={spacesQuery} errorTitle={t('owner.closedDates.loadFailed')} />
      )}
    </Screen>
  );
}
