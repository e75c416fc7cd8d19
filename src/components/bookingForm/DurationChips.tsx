import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common';
import { filterOverlapping, getDuration, type Interval, type Period } from '@/utils/bookingPeriods';
import { DAY_MS, formatDuration, HOUR_MS } from '@/utils/time';

const WORKDAY_MS = 9 * HOUR_MS;
const DURATIONS_MS = [HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS, 4 * HOUR_MS, WORKDAY_MS, DAY_MS];

type DurationChipsProps = {
  period: Period;
  intervals: Interval[];
  latestEnd?: number;
  onChange: (period: Period) => void;
};

export function DurationChips({
  period,
  intervals,
  latestEnd = Infinity,
  onChange,
}: DurationChipsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {DURATIONS_MS.map((duration) => {
        const resizedPeriod = { start: period.start, end: period.start + duration };
        return (
          <Chip
            key={duration}
            label={duration === DAY_MS ? t('bookingForm.oneDay') : formatDuration(duration)}
            isSelected={duration === getDuration(period)}
            isDisabled={
              resizedPeriod.end > latestEnd ||
              filterOverlapping(intervals, resizedPeriod).some(({ state }) => state === 'closed')
            }
            onPress={() => onChange(resizedPeriod)}
            className="grow !px-2"
          />
        );
      })}
    </View>
  );
}
