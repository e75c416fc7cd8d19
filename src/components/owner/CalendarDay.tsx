import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { Text, Touchable } from '@/components/common';
import { type ColorName, useTheme } from '@/theme/theme';
import { formatCalendarDate, getToday } from '@/utils/calendarDates';

const MAX_DOT_COUNT = 3;

type DayColors = { content: ColorName; container?: ColorName };
type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

function getDayColors(date: string, marking: CalendarDayProps['marking']): DayColors {
  const today = getToday();
  if (marking?.selected) {
    return { content: 'onPrimary', container: 'primary' };
  }
  if (date === today) {
    return { content: 'primary', container: 'primaryContainer' };
  }
  return { content: date < today ? 'onSurfaceVariant' : 'onSurface' };
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps) {
  const { colors } = useTheme();
  if (!date) {
    return null;
  }
  const { content, container } = getDayColors(date.dateString, marking);
  const labelParts = [formatCalendarDate(date.dateString), marking?.accessibilityLabel];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={marking?.selected}
      onPress={() => onPress?.(date)}
      className="h-11 w-full items-center gap-0.5 pt-0.5">
      <View
        className="size-8 items-center justify-center overflow-hidden rounded-full"
        style={{ backgroundColor: container && colors[container] }}>
        <Text variant="bodyBold" color={content} maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {marking?.dots?.slice(0, MAX_DOT_COUNT).map(({ key, color }) => (
          <View key={key} className="size-[5px] rounded-full" style={{ backgroundColor: color }} />
        ))}
      </View>
    </Touchable>
  );
}
