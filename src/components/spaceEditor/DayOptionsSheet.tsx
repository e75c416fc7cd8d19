import { useTranslation } from 'react-i18next';

import { OptionsSheet } from './OptionsSheet';

import {
  ALL_DAY,
  type AvailabilityRule,
  DAYTIME,
  getDayHours,
  isAllDay,
  MAX_RULES_PER_DAY,
  replaceHours,
  suggestNextHours,
} from '@/utils/spaceEditor/availability';
import { formatWeekday, WEEKDAYS } from '@/utils/time';

type DayOptionsSheetProps = {
  weekday: number;
  rules: AvailabilityRule[];
  onChange: (rules: AvailabilityRule[]) => void;
  onClose: () => void;
};

export function DayOptionsSheet({ weekday, rules, onChange, onClose }: DayOptionsSheetProps) {
  const { t } = useTranslation();
  const intervals = getDayHours(rules, weekday);
  const isOpenAllDay = intervals.some(isAllDay);
  const nextInterval = suggestNextHours(intervals.at(-1) ?? DAYTIME);

  return (
    <OptionsSheet
      title={t('spaceEditor.availability.options', { day: formatWeekday(weekday) })}
      onClose={onClose}
      options={[
        {
          title: t('spaceEditor.availability.setHours'),
          icon: 'time-outline',
          isAvailable: isOpenAllDay,
          onSelect: () => onChange(replaceHours(rules, [weekday], [DAYTIME])),
        },
        {
          title: t('spaceEditor.availability.openAllDay'),
          icon: 'sunny-outline',
          isAvailable: !isOpenAllDay,
          onSelect: () => onChange(replaceHours(rules, [weekday], [ALL_DAY])),
        },
        {
          title: t('spaceEditor.availability.addInterval'),
          icon: 'add-circle-outline',
          isAvailable: !isOpenAllDay && intervals.length < MAX_RULES_PER_DAY,
          onSelect: () => onChange(replaceHours(rules, [weekday], [...intervals, nextInterval])),
        },
        {
          title: t('spaceEditor.availability.copyToAll'),
          icon: 'copy-outline',
          isAvailable: true,
          onSelect: () => onChange(replaceHours(rules, WEEKDAYS, intervals)),
        },
      ]}
    />
  );
}
