import type { Moment } from 'moment';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/common';
import { useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatDay, formatWeekday } from '@/utils/time';

const STATE_COLORS = {
  open: {
    content: 'onSurface',
    caption: 'onSurfaceVariant',
    container: 'surface',
    border: 'outlineVariant',
  },
  selected: { content: 'onPrimary', caption: 'onPrimary', container: 'primary', border: 'primary' },
  closed: {
    content: 'onSurfaceVariant',
    caption: 'onSurfaceVariant',
    container: 'surfaceVariant',
    border: 'surfaceVariant',
  },
} as const;

type DateCellProps = {
  date: Moment;
  timeZone: string;
  isToday: boolean;
  isSelected: boolean;
  isClosed: boolean;
  onPress: () => void;
};

export function DateCell({
  date,
  timeZone,
  isToday,
  isSelected,
  isClosed,
  onPress,
}: DateCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unselectedState = isClosed ? 'closed' : 'open';
  const { content, caption, container, border } =
    STATE_COLORS[isSelected ? 'selected' : unselectedState];
  const day = formatDay(date, timeZone);

  return (
    <Touchable
      role="radio"
      aria-label={isClosed ? t('bookingForm.closedDay', { day }) : day}
      aria-checked={isSelected}
      disabled={isClosed}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-14 items-center justify-center gap-0.5 rounded-field border py-1"
      style={{ backgroundColor: colors[container], borderColor: colors[border] }}>
      <Text variant="micro" color={caption} maxFontSizeMultiplier={1.2}>
        {isToday ? t('bookingForm.today') : formatWeekday(date.isoWeekday() - 1)}
      </Text>
      <Text
        variant="subtitle"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={{ textDecorationLine: isClosed ? 'line-through' : 'none' }}>
        {date.date()}
      </Text>
    </Touchable>
  );
}
