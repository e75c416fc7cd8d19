import { View } from 'react-native';

import { PeriodField } from './PeriodField';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import {
  getEarliestStart,
  MAX_DURATION_MS,
  MAX_LEAD_TIME_MS,
  MIN_DURATION_MS,
  movePeriod,
  type Period,
  type PeriodProblem,
  type Schedule,
} from '@/utils/bookingPeriods';

type PeriodFieldsProps = {
  period: Period;
  schedule: Schedule;
  problem: PeriodProblem | null;
  onChange: (period: Period) => void;
};

/** The start and end fields. A new start keeps the duration. */
export function PeriodFields({ period, schedule, problem, onChange }: PeriodFieldsProps) {
  const { timeZone, now } = schedule;
  const { start, end } = period;
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
      <PeriodField
        edge="start"
        value={start}
        allowedRange={{ start: getEarliestStart(now), end: now + MAX_LEAD_TIME_MS }}
        timeZone={timeZone}
        isInvalid={problem?.field === 'start'}
        onChange={(newStart) => onChange(movePeriod(period, newStart))}
      />
      <PeriodField
        edge="end"
        value={end}
        allowedRange={{ start: start + MIN_DURATION_MS, end: start + MAX_DURATION_MS }}
        timeZone={timeZone}
        isInvalid={problem?.field === 'end'}
        onChange={(newEnd) => onChange({ start, end: newEnd })}
      />
    </View>
  );
}
