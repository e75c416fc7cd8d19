import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HoursButton, TimeField } from './TimeField';

import { IconActionButton, Switch, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { DAYTIME, type Hours, isAllDay, isOvernight } from '@/utils/spaceEditor/availability';
import { formatWeekday } from '@/utils/time';

type AvailabilityRowProps = {
  weekday: number;
  intervals: Hours[];
  onChange: (intervals: Hours[]) => void;
  onOpenOptions: () => void;
};

function IntervalFields({ index, ...row }: AvailabilityRowProps & { index: number }) {
  const { t } = useTranslation();
  const day = formatWeekday(row.weekday);
  const interval = row.intervals[index]!;

  function changeInterval(change: Partial<Hours>) {
    row.onChange(row.intervals.map((item) => (item === interval ? { ...item, ...change } : item)));
  }

  if (isAllDay(interval)) {
    const text = t('spaceEditor.availability.allDay');
    return <HoursButton label={day} text={text} onPress={row.onOpenOptions} />;
  }
  return (
    <>
      <TimeField
        label={t('spaceEditor.availability.from', { day })}
        value={interval.from}
        onChange={(from) => changeInterval({ from })}
      />
      <Text color="onSurfaceVariant">–</Text>
      <TimeField
        label={t('spaceEditor.availability.to', { day })}
        value={interval.to}
        onChange={(to) => changeInterval({ to })}
      />
    </>
  );
}

export function AvailabilityRow(props: AvailabilityRowProps) {
  const { intervals, onChange } = props;
  const { t } = useTranslation();
  const day = formatWeekday(props.weekday);
  const isOpen = intervals.length > 0;
  const isLargeText = useIsLargeText();
  const dayClass = useIsNarrowWindow() ? 'min-w-[106px] gap-2 pl-3' : 'min-w-[124px] gap-3 pl-4';

  return (
    <View className={`py-1 ${isLargeText ? '' : 'flex-row items-start'}`}>
      <View className={`min-h-11 flex-row items-center pr-1 ${dayClass}`}>
        <Switch label={day} value={isOpen} onChange={() => onChange(isOpen ? [] : [DAYTIME])} />
        <Text variant="bodyBold" color={isOpen ? 'onSurface' : 'onSurfaceVariant'}>
          {day}
        </Text>
      </View>
      <View className={`min-h-11 justify-center ${isLargeText ? 'gap-2 pb-1 pl-3' : 'flex-1'}`}>
        {!isOpen && (
          <Text color="onSurfaceVariant" className="mr-11 text-center">
            {t('spaceEditor.availability.closed')}
          </Text>
        )}
        {intervals.map((interval, index) => (
          <View key={index}>
            <View className="flex-row items-center">
              <View className="flex-1 flex-row items-center gap-1">
                <IntervalFields {...props} index={index} />
              </View>
              {index === 0 ? (
                <IconActionButton
                  icon="ellipsis-vertical"
                  label={t('spaceEditor.availability.options', { day })}
                  color="onSurfaceVariant"
                  onPress={props.onOpenOptions}
                />
              ) : (
                <IconActionButton
                  icon="close"
                  label={t('spaceEditor.availability.removeInterval', { day, from: interval.from })}
                  color="onSurfaceVariant"
                  onPress={() => onChange(intervals.filter((item) => item !== interval))}
                />
              )}
            </View>
            {isOvernight(interval) && (
              <Text variant="micro" color="onSurfaceVariant" className="mb-1 mr-11 text-right">
                {t('spaceEditor.availability.nextDay')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
