import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { DateSelector } from './DateSelector';
import { DayTimeline } from './DayTimeline';
import { DurationChips } from './DurationChips';
import { PeriodFields } from './PeriodFields';
import { PeriodProblemAlert } from './PeriodProblemAlert';

import {
  findPeriodProblem,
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

// Memoized because the form renders on every keystroke in the note.
export const PeriodEditor = memo(function PeriodEditor(props: PeriodEditorProps) {
  const { schedule, period, problem, onChange } = props;
  const [draggedPeriod, setDraggedPeriod] = useState<Period | null>(null);
  const shownPeriod = draggedPeriod ?? period;
  const shownProblem = draggedPeriod ? findPeriodProblem(draggedPeriod, schedule) : problem;
  const selectDay = useCallback(
    (day: Period) => onChange(movePeriodToDay(period, day, schedule)),
    [onChange, period, schedule]
  );

  return (
    <View className="gap-3">
      <DateSelector schedule={schedule} start={period.start} onSelect={selectDay} />
      <DayTimeline
        schedule={schedule}
        period={period}
        draggedPeriod={draggedPeriod}
        hasProblem={shownProblem !== null}
        onDrag={setDraggedPeriod}
        onChange={onChange}
      />
      <PeriodFields
        period={shownPeriod}
        schedule={schedule}
        problem={shownProblem}
        onChange={onChange}
      />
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
});
