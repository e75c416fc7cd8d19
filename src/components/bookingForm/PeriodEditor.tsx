import { useState } from 'react';
import { View } from 'react-native';

import { DateSelector } from './DateSelector';
import { DayTimeline } from './DayTimeline';
import { DurationChips } from './DurationChips';
import { PeriodField } from './PeriodField';
import { PeriodProblemAlert } from './PeriodProblemAlert';

import {
  findPeriodProblem,
  getEarliestStart,
  MAX_DURATION_MS,
  MAX_LEAD_TIME_MS,
  MIN_DURATION_MS,
  movePeriod,
  movePeriodToDay,
  type Period,
  type PeriodProblem,
  type Schedule,
} from '@/utils/bookingPeriods';

type PeriodEditorProps = {
  schedule: Schedule;
  period: Period;
  problem: PeriodProblem | null;
  onChange: (period: Period) => void;
};

export function PeriodEditor({ schedule, period, problem, onChange }: PeriodEditorProps) {
  const { timeZone, now } = schedule;
  const [draggedPeriod, setDraggedPeriod] = useState<Period | null>(null);
  const shownPeriod = draggedPeriod ?? period;
  const shownProblem = draggedPeriod ? findPeriodProblem(draggedPeriod, schedule) : problem;

  return (
    <View className="gap-3">
      <DateSelector
        schedule={schedule}
        start={period.start}
        onSelect={(day) => onChange(movePeriodToDay(period, day, schedule))}
      />
      <DayTimeline
        schedule={schedule}
        period={period}
        draggedPeriod={draggedPeriod}
        hasProblem={shownProblem !== null}
        onDrag={setDraggedPeriod}
        onChange={onChange}
      />
      <View className="flex-row gap-2">
        <PeriodField
          edge="start"
          value={shownPeriod.start}
          allowedRange={{ start: getEarliestStart(now), end: now + MAX_LEAD_TIME_MS }}
          timeZone={timeZone}
          isInvalid={shownProblem?.field === 'start'}
          onChange={(start) => onChange(movePeriod(period, start))}
        />
        <PeriodField
          edge="end"
          value={shownPeriod.end}
          allowedRange={{
            start: period.start + MIN_DURATION_MS,
            end: period.start + MAX_DURATION_MS,
          }}
          timeZone={timeZone}
          isInvalid={shownProblem?.field === 'end'}
          onChange={(end) => onChange({ start: period.start, end })}
        />
      </View>
      {problem && (
        <PeriodProblemAlert
          problem={problem}
          period={period}
          schedule={schedule}
          onChange={onChange}
        />
      )}
      <DurationChips period={period} intervals={schedule.intervals} onChange={onChange} />
    </View>
  );
}
