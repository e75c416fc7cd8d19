import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, InlineAlert } from '@/components/common';
import {
  findNearestFreePeriod,
  type Interval,
  shortenBeforeConflict,
  type Period,
  type PeriodProblem,
  type Schedule,
} from '@/utils/bookingPeriods';
import { formatDate, formatInlinePeriod, formatTime, getZonedTime } from '@/utils/time';

function describeConflict(
  conflict: Interval,
  period: Period,
  timeZone: string,
  t: TFunction
): string {
  function formatInstant(instant: number): string {
    const time = formatTime(instant, timeZone);
    const isOnStartDay = getZonedTime(instant, timeZone).isSame(period.start, 'day');
    return isOnStartDay ? time : `${time} (${formatDate(instant, timeZone)})`;
  }

  const times = { from: formatInstant(conflict.start), to: formatInstant(conflict.end) };
  const state = conflict.state === 'taken' ? 'taken' : 'closed';
  // The loaded intervals begin near the present, so an earlier start of the conflict is unknown.
  if (conflict.start < period.start) {
    return t(`bookingForm.conflicts.${state}Until`, times);
  }
  const cause = t(`bookingForm.conflicts.${state}`, times);
  const canEndEarlier = shortenBeforeConflict(period, conflict) !== null;
  return canEndEarlier ? `${cause} ${t('bookingForm.conflicts.endEarlier', times)}` : cause;
}

type PeriodProblemAlertProps = {
  problem: PeriodProblem;
  period: Period;
  schedule: Schedule;
  onChange: (period: Period) => void;
};

/** Explains why `period` cannot be booked and offers the nearest one that can. */
export function PeriodProblemAlert({
  problem,
  period,
  schedule,
  onChange,
}: PeriodProblemAlertProps) {
  const { t } = useTranslation();
  const freePeriod =
    findNearestFreePeriod(period, schedule) ??
    (problem.conflict && shortenBeforeConflict(period, problem.conflict));
  const sentences = [
    t(`bookingForm.errors.${problem.code}`),
    problem.conflict && describeConflict(problem.conflict, period, schedule.timeZone, t),
    !freePeriod && t('bookingForm.noFreePeriod'),
  ];

  return (
    <View className="gap-2">
      <InlineAlert tone="error" message={sentences.filter(Boolean).join(' ')} />
      {freePeriod && (
        <Button
          label={t('bookingForm.takeFreePeriod', {
            period: formatInlinePeriod(freePeriod, schedule.timeZone),
          })}
          variant="tonal"
          size="small"
          onPress={() => onChange(freePeriod)}
        />
      )}
    </View>
  );
}
