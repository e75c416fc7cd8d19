import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { DateCell } from './DateCell';

import { Text } from '@/components/common';
import {
  getLocalDay,
  listBookableDays,
  listOpenIntervals,
  type Period,
  type Schedule,
} from '@/utils/bookingPeriods';
import { formatMonth, formatTimeZoneLabel, getZonedTime } from '@/utils/time';

const VISIBLE_DAY_COUNT = 7;
const MIDDLE_DAY_OFFSET = 3;
const CELL_GAP = 6;
const SCREEN_MARGIN = 20;
const MIN_CELL_STRIDE = 50;

type DateSelectorProps = { schedule: Schedule; start: number; onSelect: (day: Period) => void };

function DateSelectorView({ schedule, start, onSelect }: DateSelectorProps) {
  const { timeZone, now } = schedule;
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Period>>(null);
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN + CELL_GAP;
  const stride = Math.max(rowWidth / VISIBLE_DAY_COUNT, MIN_CELL_STRIDE);
  const todayEnd = getLocalDay(now, timeZone).end;
  const days = useMemo(() => listBookableDays(todayEnd - 1, timeZone), [todayEnd, timeZone]);
  const selectedIndex = days.findIndex((day) => day.start <= start && start < day.end);
  const firstVisibleIndex = useRef(0);
  const [middleDayIndex, setMiddleDayIndex] = useState(MIDDLE_DAY_OFFSET);
  const zone = formatTimeZoneLabel(start, timeZone);

  const revealSelectedDay = useCallback(() => {
    const offsetInRow = selectedIndex - firstVisibleIndex.current;
    if (offsetInRow < 0 || offsetInRow >= Math.round(rowWidth / stride)) {
      const offset = Math.max(0, selectedIndex - MIDDLE_DAY_OFFSET) * stride;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [rowWidth, selectedIndex, stride]);
  useEffect(revealSelectedDay, [revealSelectedDay]);

  function trackScrollOffset(offset: number) {
    firstVisibleIndex.current = Math.max(0, Math.round(offset / stride));
    setMiddleDayIndex(firstVisibleIndex.current + MIDDLE_DAY_OFFSET);
  }

  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label">{formatMonth(days[middleDayIndex]?.start ?? start, timeZone)}</Text>
        {zone && <Text variant="caption">{t('space.localTime', { zone })}</Text>}
      </View>
      <FlatList
        ref={listRef}
        horizontal
        data={days}
        keyExtractor={(day) => String(day.start)}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        getItemLayout={(_days, index) => ({
          index,
          length: stride,
          offset: SCREEN_MARGIN + stride * index,
        })}
        onLayout={revealSelectedDay}
        onScroll={(event) => trackScrollOffset(event.nativeEvent.contentOffset.x)}
        renderItem={({ item: day, index }) => (
          <View style={{ width: stride, paddingRight: CELL_GAP }}>
            <DateCell
              date={getZonedTime(day.start, timeZone)}
              timeZone={timeZone}
              isToday={index === 0}
              isSelected={index === selectedIndex}
              isClosed={listOpenIntervals(day, schedule).length === 0}
              onPress={() => onSelect(day)}
            />
          </View>
        )}
      />
    </View>
  );
}

/** Memoized, since its parent renders on each step of a drag and each character of the note. */
export const DateSelector = memo(DateSelectorView);
