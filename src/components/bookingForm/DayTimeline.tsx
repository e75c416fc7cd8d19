import { useState } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { DayIntervalsButton } from './DayIntervalsButton';
import { TimelineLegend } from './TimelineLegend';
import { TimelineSelection } from './TimelineSelection';
import { TimelineTrack } from './TimelineTrack';

import { Text } from '@/components/common';
import type { Period, Schedule } from '@/utils/bookingPeriods';
import { playSelectionHaptic } from '@/utils/haptics';
import { getZonedTime } from '@/utils/time';
import {
  dragPeriod,
  getPosition,
  getTimelineRange,
  listTicks,
  movePeriodToPosition,
} from '@/utils/timelineLayout';

// Smaller than the distance at which the stack's back gesture starts.
const DRAG_THRESHOLD = 3;
const SCROLL_THRESHOLD = 12;

type DayTimelineProps = {
  schedule: Schedule;
  period: Period;
  /** The period under the finger during a drag. `period` changes only when the drag ends. */
  draggedPeriod: Period | null;
  hasProblem: boolean;
  onDrag: (period: Period | null) => void;
  onChange: (period: Period) => void;
};

export function DayTimeline(props: DayTimelineProps) {
  const { schedule, period, draggedPeriod, hasProblem, onDrag, onChange } = props;
  const [width, setWidth] = useState(0);
  const scale = { range: getTimelineRange(period, schedule), width };
  const shownPeriod = draggedPeriod ?? period;
  const color = hasProblem ? 'error' : 'primary';

  function applyDrag({ x, translationX }: PanGestureHandlerEventPayload): Period {
    return dragPeriod(
      period,
      { originX: x - translationX, distance: translationX },
      scale,
      schedule.now
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate((event) => {
      const nextPeriod = applyDrag(event);
      if (nextPeriod.start !== shownPeriod.start || nextPeriod.end !== shownPeriod.end) {
        playSelectionHaptic();
        onDrag(nextPeriod);
      }
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted) {
        onChange(applyDrag(event));
      }
      onDrag(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => {
      playSelectionHaptic();
      onChange(movePeriodToPosition(period, x, scale, schedule.now));
    });

  return (
    <View className="gap-1">
      <GestureDetector touchAction="pan-y" gesture={Gesture.Race(pan, tap)}>
        <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <TimelineTrack schedule={schedule} scale={scale} />
          <TimelineSelection
            period={shownPeriod}
            schedule={schedule}
            scale={scale}
            color={color}
            onChange={onChange}
          />
        </View>
      </GestureDetector>
      <View aria-hidden className="h-[18px]">
        {listTicks(scale.range, schedule.timeZone).map((tick) => (
          <Text
            key={tick}
            variant="micro"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            className="absolute -ml-3 w-6 text-center"
            style={{ left: getPosition(tick, scale) }}>
            {getZonedTime(tick, schedule.timeZone).format('HH')}
          </Text>
        ))}
      </View>
      <View className="-my-2.5 flex-row items-center gap-3">
        <TimelineLegend selectionColor={color} />
        <DayIntervalsButton schedule={schedule} period={period} onChange={onChange} />
      </View>
    </View>
  );
}
