import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hatching } from './Hatching';

import { Text } from '@/components/common';
import { filterOverlapping, type Interval, type Schedule } from '@/utils/bookingPeriods';
import { formatTime } from '@/utils/time';
import { getPosition, type TimelineScale } from '@/utils/timelineLayout';

const TRACK_HEIGHT = 44;
const MIN_LABELLED_WIDTH = 52;

function IntervalBlock({ interval, scale }: { interval: Interval; scale: TimelineScale }) {
  const { t } = useTranslation();
  const left = getPosition(interval.start, scale);
  const width = getPosition(interval.end, scale) - left;

  if (interval.state === 'free') {
    return <View className="absolute inset-y-0 bg-successContainer" style={{ left, width }} />;
  }
  return (
    <View className="absolute inset-y-0 bg-successContainer py-1" style={{ left, width }}>
      <View className="flex-1 items-center justify-center rounded-lg bg-onSurfaceVariant">
        {width >= MIN_LABELLED_WIDTH && (
          <Text variant="micro" color="surface" maxFontSizeMultiplier={1.2}>
            {t('bookingForm.intervalStates.taken')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Free and taken time, drawn over the hatching that stands for closed and past time. */
export function TimelineTrack({ schedule, scale }: { schedule: Schedule; scale: TimelineScale }) {
  const { t } = useTranslation();
  const { timeZone } = schedule;
  const futureRange = { ...scale.range, start: Math.max(scale.range.start, schedule.now) };
  const openIntervals = filterOverlapping(schedule.intervals, futureRange)
    .filter(({ state }) => state !== 'closed')
    .map(({ state, start, end }) => ({
      state,
      start: Math.max(start, futureRange.start),
      end: Math.min(end, futureRange.end),
    }));
  const descriptions = openIntervals.map(
    ({ state, start, end }) =>
      `${t(`bookingForm.intervalStates.${state}`)} ${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`
  );

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join(', ') || t('bookingForm.intervalStates.closed')}
      className="overflow-hidden rounded-field"
      style={{ height: TRACK_HEIGHT }}>
      <Hatching width={scale.width} height={TRACK_HEIGHT} />
      {openIntervals.map((interval) => (
        <IntervalBlock key={interval.start} interval={interval} scale={scale} />
      ))}
    </View>
  );
}
