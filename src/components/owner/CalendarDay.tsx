import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BOOKING_STATUS_STYLES, Text, Touchable } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { type ColorName, tones, useTheme } from '@/theme/theme';
import { formatCalendarDate, getToday } from '@/utils/calendarDates';

const MAX_DOT_COUNT = 3;

export type DayState = {
  bookings: BookingSummary[];
  /** Whether all or only some of the shown spaces are closed. */
  closure: 'all' | 'some' | null;
  isSelected: boolean;
  isDisabled?: boolean;
};

type DayColors = { content: ColorName; container?: ColorName };

function getDayColors(date: string, { isSelected, isDisabled, closure }: DayState): DayColors {
  const today = getToday();
  if (isSelected) {
    return { content: 'onPrimary', container: 'primary' };
  }
  if (closure) {
    return tones.warning;
  }
  if (date === today) {
    return tones.primary;
  }
  return { content: isDisabled || date < today ? 'onSurfaceVariant' : 'onSurface' };
}

type CalendarDayProps = { date: string; dayOfMonth: number; state: DayState; onPress: () => void };

export function CalendarDay({ date, dayOfMonth, state, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bookings, closure } = state;
  const { content, container } = getDayColors(date, state);
  const labelParts = [
    formatCalendarDate(date),
    bookings.length > 0 && t('owner.calendar.bookingCount', { count: bookings.length }),
    closure && t(`owner.closedDates.closures.${closure}`),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={state.isSelected}
      disabled={state.isDisabled}
      onPress={onPress}
      className="h-11 w-full items-center gap-0.5 pt-0.5">
      <View
        className="size-8 items-center justify-center overflow-hidden rounded-full"
        style={{ backgroundColor: container && colors[container] }}>
        <Text
          variant={state.isDisabled ? 'body' : 'bodyBold'}
          color={content}
          maxFontSizeMultiplier={1.3}
          style={closure === 'all' && { textDecorationLine: 'line-through' }}>
          {dayOfMonth}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {bookings.slice(0, MAX_DOT_COUNT).map(({ id, status }) => (
          <View
            key={id}
            className="size-[5px] rounded-full"
            style={{ backgroundColor: colors[tones[BOOKING_STATUS_STYLES[status].tone].content] }}
          />
        ))}
      </View>
    </Touchable>
  );
}
