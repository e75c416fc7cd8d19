import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconActionButton, Text } from '@/components/common';
import { addMonths, formatCalendarMonth } from '@/utils/calendarDates';

type MonthHeaderProps = {
  month: string;
  firstMonth?: string;
  lastMonth?: string;
  onMonthChange: (month: string) => void;
};

/** The top row of a card: the name of `month` and the buttons that change it. */
export function MonthHeader({ month, firstMonth, lastMonth, onMonthChange }: MonthHeaderProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text role="heading" aria-live="polite" variant="subtitle" className="flex-1">
        {formatCalendarMonth(month)}
      </Text>
      <IconActionButton
        icon="chevron-back"
        label={t('owner.calendar.previousMonth')}
        isDisabled={firstMonth !== undefined && month <= firstMonth}
        onPress={() => onMonthChange(addMonths(month, -1))}
      />
      <IconActionButton
        icon="chevron-forward"
        label={t('owner.calendar.nextMonth')}
        isDisabled={lastMonth !== undefined && month >= lastMonth}
        onPress={() => onMonthChange(addMonths(month, 1))}
      />
    </View>
  );
}
