import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DailyChart } from './DailyChart';

import { Card, type QueryFallbackProps, Text } from '@/components/common';
import { MonthHeader } from '@/components/owner/MonthHeader';
import { SectionFallback } from '@/components/owner/SectionFallback';
import type { MonthReport } from '@/services/earningsService';
import { addDays } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/numbers';
import { formatDate } from '@/utils/time';

const LABELLED_DAYS = [1, 8, 15, 22, 29];
const LABEL_WIDTH = 32;
// The most characters of the `display` variant that fit the card on a small phone.
const MAX_DISPLAY_LENGTH = 9;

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

function MonthFigures({ report }: { report: MonthReport }) {
  const { t } = useTranslation();
  const { month, dailyAmounts } = report;
  const total = formatMoney(report.amount);
  const largestAmount = Math.max(...dailyAmounts);
  const bestDay = addDays(`${month}-01`, dailyAmounts.indexOf(largestAmount));

  return (
    <>
      <Text
        variant={total.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {total}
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
    </>
  );
}

type MonthCardProps = ComponentProps<typeof MonthHeader> & {
  report: MonthReport | undefined;
  query: QueryFallbackProps['query'];
};

export function MonthCard({ report, query, ...headerProps }: MonthCardProps) {
  const { t } = useTranslation();

  return (
    <Card padding="none" className="pb-3 pt-1">
      <MonthHeader {...headerProps} />
      <View className="min-h-44 justify-center px-4">
        {report ? (
          <MonthFigures report={report} />
        ) : (
          <SectionFallback query={query} errorMessage={t('earnings.month.loadFailed')} />
        )}
      </View>
    </Card>
  );
}
