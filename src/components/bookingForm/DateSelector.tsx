import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { DateCell } from './DateCell';

import { Text } from '@/components/common';
import {
  clampNumber,
  getLocalDay,
  listBookableDays,
  listOpenIntervals,
  type Period,
  type Schedule,
} from '@/utils/bookingPeriods';
import { formatTimeZoneLabel, getZonedTime } from '@/utils/time';

const VISIBLE_DAY_COUNT = 7;
const MIDDLE_DAY_OFFSET = 3;
const CELL_GAP = 6;
const SCREEN_MARGIN = 20;
const MIN_CELL_STRIDE = 50;

type DateSelectorProps = { schedule: Schedule; start: number; onSelect: (day: Period) => void };

export function DateSelector({ schedule, start, onSelect }: DateSelectorProps) {
  const { timeZone, now } = schedule;
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Period>>(null);
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN + CELL_GAP;
  const stride = Math.max(rowWidth / VISIBLE_DAY_COUNT, MIN_CELL_STRIDE);
  const todayEnd = getLocalDay(now, timeZone).end;
  const days = useMemo(() => listBookableDays(todayEnd - 1, timeZone), [todayEnd, timeZone]);
  const selectedIndex = days.findIndex((day) => day.start <= start && start < day.end);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const middleDay = days[clampNumber(firstVisibleIndex + MIDDLE_DAY_OFFSET, 0, days.length - 1)];
  const zone = formatTimeZoneLabel(start, timeZone);

  function revealSelectedDay() {
    const offsetInRow = selectedIndex - firstVisibleIndex;
    if (offsetInRow < 0 || offsetInRow >= Math.round(rowWidth / stride)) {
      const offset = Math.max(0, selectedIndex - MIDDLE_DAY_OFFSET) * stride;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }
  const handleSelectionChange = useEffectEvent(revealSelectedDay);
  useEffect(() => handleSelectionChange(), [selectedIndex]);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" className="capitalize">
          {getZonedTime(middleDay?.start ?? start, timeZone).format('MMMM YYYY')}
        </Text>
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
        onScroll={(event) =>
          setFirstVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / stride))
        }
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
