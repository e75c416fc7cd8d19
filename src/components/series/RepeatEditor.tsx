import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { QuotedDays } from './QuotedDays';

import { useAdapters } from '@/adapters/Adapters';
import { Chip, ListGroup, ListRow, Switch } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { QuotedSeries } from '@/hooks/series/useQuotedSeries';
import { clampNumber } from '@/utils/bookingPeriods';
import { countDaysBetween } from '@/utils/calendarDates';
import { getCalendarSpacing } from '@/utils/calendarLayout';
import {
  addLocalDays,
  getInitialRepeat,
  MAX_LAST_DAY_OFFSET,
  type Repeat,
  toggleItem,
} from '@/utils/series';
import { formatDay, formatWeekday, WEEKDAYS } from '@/utils/time';

type RepeatProps = { repeat: Repeat; onChange: (repeat: Repeat) => void };
type StartProps = { start: number; timeZone: string };

function WeekdayChips({ repeat, onChange }: RepeatProps) {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2 px-0.5">
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          label={formatWeekday(weekday)}
          isSelected={repeat.weekdays.includes(weekday)}
          onPress={() => onChange({ ...repeat, weekdays: toggleItem(repeat.weekdays, weekday) })}
          className={isLargeText ? 'grow' : 'flex-1 !px-0'}
        />
      ))}
    </View>
  );
}

function LastDayRow({ repeat, onChange, start, timeZone }: RepeatProps & StartProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getDay = (offset: number) => new Date(addLocalDays(start, offset, timeZone));

  function confirmDay(day: Date) {
    setIsPickerOpen(false);
    const offset = countDaysBetween(start, day, timeZone);
    onChange({ ...repeat, lastDayOffset: clampNumber(offset, 1, MAX_LAST_DAY_OFFSET) });
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('series.repeat.lastDay')}
        subtitle={formatDay(getDay(repeat.lastDayOffset), timeZone)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('series.repeat.lastDay')}
          value={getDay(repeat.lastDayOffset)}
          timeZone={timeZone}
          minimumDate={getDay(1)}
          maximumDate={getDay(MAX_LAST_DAY_OFFSET)}
          onConfirm={confirmDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

type RepeatEditorProps = StartProps & {
  repeat: Repeat | null;
  series: QuotedSeries;
  onChange: (repeat: Repeat | null) => void;
};

export function RepeatEditor({ repeat, series, onChange, start, timeZone }: RepeatEditorProps) {
  const { t } = useTranslation();
  const { cardMargin, padding } = getCalendarSpacing(useWindowDimensions().width);

  return (
    <View style={{ marginHorizontal: repeat ? cardMargin : 0 }}>
      <ListGroup>
        <ListRow
          icon="repeat"
          title={t('series.repeat.title')}
          subtitle={t('series.repeat.hint')}
          trailing={
            <Switch
              label={t('series.repeat.title')}
              value={repeat !== null}
              onChange={(isOn) => onChange(isOn ? getInitialRepeat(start, timeZone) : null)}
            />
          }
        />
        {repeat && (
          <LastDayRow repeat={repeat} onChange={onChange} start={start} timeZone={timeZone} />
        )}
        {repeat && (
          <View className="gap-3 py-3" style={{ paddingHorizontal: padding }}>
            <WeekdayChips repeat={repeat} onChange={onChange} />
            {!series.problem && (
              <QuotedDays
                series={series}
                excludedDates={repeat.excludedDates}
                onToggleDate={(date) =>
                  onChange({ ...repeat, excludedDates: toggleItem(repeat.excludedDates, date) })
                }
              />
            )}
          </View>
        )}
      </ListGroup>
    </View>
  );
}
