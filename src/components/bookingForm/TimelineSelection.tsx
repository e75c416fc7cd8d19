import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useTheme } from '@/theme/theme';
import { getDuration, type Period, type Schedule } from '@/utils/bookingPeriods';
import { formatDayAndTime, formatDuration } from '@/utils/time';
import {
  getPosition,
  resizePeriod,
  TIMELINE_STEP_MS,
  type TimelineScale,
} from '@/utils/timelineLayout';

const HANDLE_WIDTH = 10;
const LABEL_CHARACTER_WIDTH = 7;

type TimelineSelectionProps = {
  period: Period;
  schedule: Schedule;
  scale: TimelineScale;
  color: 'primary' | 'error';
  onChange: (period: Period) => void;
};

/** A screen reader adjusts the handle in steps. `DayTimeline` handles dragging. */
function Handle({
  edge,
  period,
  schedule,
  scale,
  color,
  onChange,
}: TimelineSelectionProps & { edge: keyof Period }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function adjustEdge(actionName: string) {
    const step = actionName === 'increment' ? TIMELINE_STEP_MS : -TIMELINE_STEP_MS;
    onChange(resizePeriod(period, edge, period[edge] + step, schedule.now));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`bookingForm.edges.${edge}`)}
      aria-valuetext={formatDayAndTime(period[edge], schedule.timeZone)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => adjustEdge(event.nativeEvent.actionName)}
      className="absolute inset-y-2.5 rounded-full border-2 bg-surface"
      style={{
        left: getPosition(period[edge], scale) - HANDLE_WIDTH / 2,
        width: HANDLE_WIDTH,
        borderColor: colors[color],
      }}
    />
  );
}

export function TimelineSelection(props: TimelineSelectionProps) {
  const { period, scale, color } = props;
  // Renders again when the language of `label` changes.
  useTranslation();
  const { colors } = useTheme();
  const left = getPosition(period.start, scale);
  const width = Math.max(0, getPosition(period.end, scale) - left);
  const label = formatDuration(getDuration(period));
  // A refused period is translucent, so that the time it conflicts with shows through.
  const isRefused = color === 'error';

  return (
    <>
      <View
        className="absolute inset-y-1 items-center justify-center rounded-lg"
        style={{ left, width, backgroundColor: colors[color], opacity: isRefused ? 0.45 : 1 }}>
        {!isRefused && width >= label.length * LABEL_CHARACTER_WIDTH + HANDLE_WIDTH && (
          <Text
            aria-hidden
            variant="label"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}>
            {label}
          </Text>
        )}
      </View>
      <Handle edge="start" {...props} />
      {period.end <= scale.range.end && <Handle edge="end" {...props} />}
    </>
  );
}
