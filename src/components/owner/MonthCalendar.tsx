import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { CalendarDay, type DayState } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

import { Card, Text } from '@/components/common';
import { formatWeekday, WEEKDAYS } from '@/utils/time';

const MONDAY = 1;
// The library reads its theme once, so the colours belong to `CalendarDay`.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type MonthCalendarProps = {
  month: string;
  firstMonth?: string;
  lastMonth?: string;
  getDayState: (date: string) => DayState;
  onMonthChange: (month: string) => void;
  onDatePress: (date: string) => void;
};

// The library memoizes its days and passes them only its own props.
const CalendarContext = createContext<MonthCalendarProps | null>(null);

function DayCell({ date }: { date?: DateData }) {
  const calendar = use(CalendarContext);
  if (!calendar || !date) {
    return null;
  }
  return (
    <CalendarDay
      date={date.dateString}
      dayOfMonth={date.day}
      state={calendar.getDayState(date.dateString)}
      onPress={() => calendar.onDatePress(date.dateString)}
    />
  );
}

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

export function MonthCalendar(props: MonthCalendarProps) {
  const { month } = props;

  return (
    <Card padding="none" className="py-1">
      <MonthHeader {...props} />
      <CalendarContext value={props}>
        <Calendar
          // `current` is read only at mount.
          key={month}
          current={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayNames}
          dayComponent={DayCell}
        />
      </CalendarContext>
    </Card>
  );
}
