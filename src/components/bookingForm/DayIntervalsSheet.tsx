import { useTranslation } from 'react-i18next';

import { INTERVAL_STYLES } from './intervalStyles';

import { Icon, ListGroup, ListRow, Sheet, Text } from '@/components/common';
import { tones } from '@/theme/theme';
import {
  filterOverlapping,
  fitPeriodIntoInterval,
  getEarliestStart,
  getLocalDay,
  type Interval,
  type Period,
  type Schedule,
} from '@/utils/bookingPeriods';
import { formatDay, formatTime } from '@/utils/time';

type DayIntervalsSheetProps = {
  schedule: Schedule;
  period: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
};

/** The timeline's day as a list, for use without gestures or sight. */
export function DayIntervalsSheet({ schedule, period, onSelect, onClose }: DayIntervalsSheetProps) {
  const { t } = useTranslation();
  const { intervals, timeZone, now } = schedule;
  const day = getLocalDay(period.start, timeZone);
  const remainingDay = { ...day, start: Math.max(day.start, getEarliestStart(now)) };

  function renderInterval(interval: Interval) {
    const { state, end } = interval;
    const start = Math.max(interval.start, remainingDay.start);
    const endTime = end < day.end ? formatTime(end, timeZone) : '24:00';
    const fittedPeriod = state === 'free' && fitPeriodIntoInterval(period, { start, end }, now);
    const { icon, tone } = INTERVAL_STYLES[state];

    return (
      <ListRow
        key={start}
        leading={<Icon name={icon} color={tones[tone].content} />}
        title={`${formatTime(start, timeZone)}–${endTime}`}
        subtitle={t(`bookingForm.intervalStates.${state}`)}
        onPress={fittedPeriod ? () => onSelect(fittedPeriod) : undefined}
      />
    );
  }

  return (
    <Sheet isOpen title={formatDay(period.start, timeZone)} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('bookingForm.intervalList.hint')}</Text>
      <ListGroup>{filterOverlapping(intervals, remainingDay).map(renderInterval)}</ListGroup>
    </Sheet>
  );
}
