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

const CELL_CLASSES = 'min-h-11 items-center justify-center rounded-xl border-2';

function DayCell({ day }: { day: CalendarDay }) {
  const { colors } = useTheme();
  const { content, container } = tones[day.tone];
  const props = {
    'aria-label': `${formatCalendarDate(day.date)}, ${day.stateLabel}`,
    className: CELL_CLASSES,
    style: {
      backgroundColor: colors[container],
      borderColor: colors[day.isCurrent ? content : container],
    },
  };
  const children = (
    <>
      <Text
        variant="bodyBold"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={{ textDecorationLine: day.isSkipped ? 'line-through' : 'none' }}>
        {getDayOfMonth(day.date)}
      </Text>
      <Icon name={day.icon} size={12} color={content} />
    </>
  );

  return day.onPress ? (
    <Touchable {...props} hitSlop={2} onPress={day.onPress}>
      {children}
    </Touchable>
  ) : (
    <View {...props} accessible role="img">
      {children}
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
    <View aria-hidden className="flex-row gap-1">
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
    <View className="gap-1">
      <WeekdayHeader />
      {listWeeks(firstDay.date, lastDay.date).map((week) => (
        <View key={week[0]} className="flex-row gap-1">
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
