import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DailyChart } from './DailyChart';

import { Card, IconActionButton, Text } from '@/components/common';
import type { MonthReport } from '@/services/earningsService';
import { addDays, addMonths, formatCalendarMonth } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/numbers';
import { formatDate } from '@/utils/time';

const LABELLED_DAYS = [1, 8, 15, 22, 29];
const LABEL_WIDTH = 32;

function DayAxis({ dayCount }: { dayCount: number }) {
  return (
    <View aria-hidden className="mt-1 h-4">
      {LABELLED_DAYS.filter((day) => day <= dayCount).map((day) => (
        <Text
          key={day}
          variant="micro"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.2}
          className="absolute text-center"
          style={{
            left: `${((day - 0.5) / dayCount) * 100}%`,
            width: LABEL_WIDTH,
            marginLeft: -LABEL_WIDTH / 2,
          }}>
          {day}
        </Text>
      ))}
    </View>
  );
}

type MonthCardProps = {
  report: MonthReport;
  firstMonth: string;
  lastMonth: string;
  onChangeMonth: (month: string) => void;
};

export function MonthCard({ report, firstMonth, lastMonth, onChangeMonth }: MonthCardProps) {
  const { t } = useTranslation();
  const { month, dailyAmounts } = report;
  const largestAmount = Math.max(...dailyAmounts);
  const bestDay = addDays(`${month}-01`, dailyAmounts.indexOf(largestAmount));

  return (
    <Card padding="none" className="px-4 pb-3 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text role="heading" variant="subtitle" className="flex-1">
          {formatCalendarMonth(month)}
        </Text>
        <IconActionButton
          icon="chevron-back"
          label={t('earnings.month.previous')}
          isDisabled={month <= firstMonth}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconActionButton
          icon="chevron-forward"
          label={t('earnings.month.next')}
          isDisabled={month >= lastMonth}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(report.amount)}
      </Text>
      <Text variant="caption">
        {report.bookingCount === 0
          ? t('earnings.month.empty')
          : t('earnings.month.details', {
              bookings: t('earnings.bookingCount', { count: report.bookingCount }),
              day: formatDate(`${bestDay}T00:00:00Z`, 'UTC'),
              amount: formatMoney(largestAmount),
            })}
      </Text>
      <DailyChart amounts={dailyAmounts} height={88} className="mt-4" />
      <DayAxis dayCount={dailyAmounts.length} />
    </Card>
  );
}
