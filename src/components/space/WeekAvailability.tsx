import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { Space } from '@/services/spaceService';
import { useTheme } from '@/theme/theme';
import {
  formatTimeZoneLabel,
  formatWeekday,
  getZonedTime,
  type Instant,
  WEEKDAYS,
} from '@/utils/time';

type Rule = Space['availability'][number];

const MIDNIGHT = '00:00';

const CELL_COLORS = {
  open: {
    content: 'onSurface',
    caption: 'onSurfaceVariant',
    container: 'surface',
    border: 'outlineVariant',
  },
  highlighted: {
    content: 'primary',
    caption: 'primary',
    container: 'primaryContainer',
    border: 'primary',
  },
  closed: {
    content: 'onSurfaceVariant',
    caption: 'onSurfaceVariant',
    container: 'surfaceVariant',
    border: 'surfaceVariant',
  },
} as const;

function isAllDay(rule: Rule): boolean {
  return rule.from === MIDNIGHT && rule.to === MIDNIGHT;
}

function isOvernight(rule: Rule): boolean {
  return rule.to <= rule.from && rule.to !== MIDNIGHT;
}

/** `8–22`, `8:30–24` or, for an overnight rule, `20–8*`. */
function formatHours(rule: Rule): string {
  const times = [rule.from, rule.to === MIDNIGHT ? '24:00' : rule.to];
  const hours = times.map((time) => time.replace(/^0|:00$/g, '')).join('–');
  return isOvernight(rule) ? `${hours}*` : hours;
}

/** Whether the hours of `rule` are too long for one of seven cells in a row. */
function hasMinutes(rule: Rule): boolean {
  return formatHours(rule).includes(':');
}

type WeekdayCellProps = { weekday: number; rules: Rule[]; isHighlighted: boolean; isRow: boolean };

function WeekdayCell({ weekday, rules, isHighlighted, isRow }: WeekdayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isClosed = rules.length === 0;
  const openState = isHighlighted ? 'highlighted' : 'open';
  const { content, caption, container, border } = CELL_COLORS[isClosed ? 'closed' : openState];
  const hours = rules.map((rule) => (isAllDay(rule) ? t('space.allDay') : formatHours(rule)));
  const hoursLine = hours.join(', ') || t('space.closed');

  return (
    <View
      accessible
      aria-label={`${formatWeekday(weekday)}: ${hoursLine}`}
      className={`items-center rounded-field border ${isRow ? 'flex-row gap-3 px-3 py-1.5' : 'flex-1 py-2'}`}
      style={{ backgroundColor: colors[container], borderColor: colors[border] }}>
      <Text variant="label" color={content}>
        {formatWeekday(weekday)}
      </Text>
      {isRow ? (
        <Text variant="caption" color={caption} className="flex-1 text-right">
          {hoursLine}
        </Text>
      ) : (
        <Text
          variant="micro"
          color={caption}
          maxFontSizeMultiplier={1.2}
          className="-mx-1 text-center">
          {hours.join('\n') || t('space.closedShort')}
        </Text>
      )}
    </View>
  );
}

export function WeekAvailability({
  space,
  highlightedDay,
}: {
  space: Space;
  highlightedDay: Instant;
}) {
  const { t } = useTranslation();
  const isList = useIsLargeText() || space.availability.some(hasMinutes);
  const highlightedWeekday = getZonedTime(highlightedDay, space.timeZone).isoWeekday() - 1;
  const zone = formatTimeZoneLabel(highlightedDay, space.timeZone);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text role="heading" variant="subtitle">
          {t('space.availability')}
        </Text>
        {zone && <Text variant="caption">{t('space.localTime', { zone })}</Text>}
      </View>
      <View className={`gap-1 ${isList ? '' : 'flex-row'}`}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayCell
            key={weekday}
            weekday={weekday}
            rules={space.availability.filter((rule) => rule.weekday === weekday)}
            isRow={isList}
            isHighlighted={weekday === highlightedWeekday}
          />
        ))}
      </View>
      {space.availability.some(isOvernight) && (
        <Text variant="caption">{t('space.overnightFootnote')}</Text>
      )}
    </View>
  );
}
