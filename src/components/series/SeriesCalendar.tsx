import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/common';
import { type Tone, tones, useTheme } from '@/theme/theme';
import { formatCalendarDate, getDayOfMonth, listWeeks } from '@/utils/calendarDates';
import { formatWeekday, WEEKDAYS } from '@/utils/time';

export type CalendarDay = {
  date: string;
  stateLabel: string;
  tone: Tone;
  icon: IconName;
  isSkipped: boolean;
  isCurrent?: boolean;
  onPress?: () => void;
};

// The margin belongs to the cell's touch target, so neighbouring targets have no gap.
const CELL_CLASSES = 'm-0.5 min-h-11 items-center justify-center rounded-xl border-2';

function DayCell({ day }: { day: CalendarDay }) {
  const { colors } = useTheme();
  const { content, container } = tones[day.tone];
  const label = `${formatCalendarDate(day.date)}, ${day.stateLabel}`;
  const cell = (
    <View
      className={CELL_CLASSES}
      style={{
        backgroundColor: colors[container],
        borderColor: colors[day.isCurrent ? content : container],
      }}>
      <Text
        variant="bodyBold"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={{ textDecorationLine: day.isSkipped ? 'line-through' : 'none' }}>
        {getDayOfMonth(day.date)}
      </Text>
      <Icon name={day.icon} size={12} color={content} />
    </View>
  );

  return day.onPress ? (
    <Touchable aria-label={label} onPress={day.onPress}>
      {cell}
    </Touchable>
  ) : (
    <View aria-label={label} accessible role="img">
      {cell}
    </View>
  );
}

function EmptyCell({ date }: { date: string }) {
  return (
    <View aria-hidden className={`${CELL_CLASSES} border-transparent`}>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

function WeekdayHeader() {
  return (
    <View aria-hidden className="mb-0.5 flex-row">
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="micro"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center">
          {formatWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

/** The weeks that contain the sorted `days`, with Monday in the first column. */
export function SeriesCalendar({ days }: { days: CalendarDay[] }) {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) {
    return null;
  }

  return (
    <View>
      <WeekdayHeader />
      {listWeeks(firstDay.date, lastDay.date).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => {
            const day = days.find((candidate) => candidate.date === date);
            return (
              <View key={date} className="flex-1">
                {day ? <DayCell day={day} /> : <EmptyCell date={date} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
