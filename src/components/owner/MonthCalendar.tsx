import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { CalendarDay } from './CalendarDay';

import { IconActionButton, Text } from '@/components/common';
import { addMonths, formatCalendarMonth } from '@/utils/calendarDates';
import { formatWeekday } from '@/utils/time';

const MONDAY = 1;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// The library reads its theme once, so the colours belong to `CalendarDay`.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export type MarkedDates = NonNullable<CalendarProps['markedDates']>;

function WeekdayNames() {
  return (
    <View aria-hidden className="flex-row pb-1.5">
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="micro"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center">
          {formatWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

type MonthCalendarProps = {
  month: string;
  markedDates: MarkedDates;
  onMonthChange: (month: string) => void;
  onDatePress: (date: string) => void;
};

export function MonthCalendar(props: MonthCalendarProps) {
  const { month, onMonthChange } = props;
  const { t, i18n } = useTranslation();

  return (
    <View>
      <View className="flex-row items-center pl-4 pr-1">
        <Text role="heading" aria-live="polite" variant="subtitle" className="flex-1">
          {formatCalendarMonth(month)}
        </Text>
        <IconActionButton
          icon="chevron-back"
          label={t('owner.calendar.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <IconActionButton
          icon="chevron-forward"
          label={t('owner.calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <Calendar
        // `current` is read at mount, and the days are memoized regardless of the language.
        key={`${month} ${i18n.language}`}
        current={`${month}-01`}
        firstDay={MONDAY}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        markedDates={props.markedDates}
        onDayPress={({ dateString }) => props.onDatePress(dateString)}
      />
    </View>
  );
}
