import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppBar,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Skeleton,
  Text,
} from '@/components/common';
import { BalanceSection } from '@/components/earnings/BalanceSection';
import { EarningsBreakdown } from '@/components/earnings/EarningsBreakdown';
import { ExportButton } from '@/components/earnings/ExportButton';
import { MonthCard } from '@/components/earnings/MonthCard';
import { useEarnings, useMonthReport } from '@/hooks/earnings/useEarnings';
import { useOwnerRefresh } from '@/hooks/owner/useOwnerRefresh';
import { formatCalendarMonth, getMonth, getToday } from '@/utils/calendarDates';

const skeleton = (
  <View className="gap-3 px-5">
    <Skeleton className="h-60" />
    <Skeleton className="h-56" />
  </View>
);

export function EarningsScreen() {
  const { t } = useTranslation();
  const currentMonth = getMonth(getToday());
  const [month, setMonth] = useState(currentMonth);
  const earningsQuery = useEarnings();
  const reportQuery = useMonthReport(month);
  const refresh = useOwnerRefresh(earningsQuery);
  const earnings = earningsQuery.data;
  const report = reportQuery.data;

  return (
    <Screen>
      <AppBar title={t('earnings.title')} />
      {earnings ? (
        <ScreenScrollView refresh={refresh}>
          <MonthCard
            report={report}
            query={reportQuery}
            month={month}
            firstMonth={earnings.months.at(-1)?.month ?? currentMonth}
            lastMonth={currentMonth}
            onMonthChange={setMonth}
          />
          <BalanceSection balance={earnings.balance} payoutAccount={earnings.payoutAccount} />
          <EarningsBreakdown
            title={t('earnings.bySpace', { month: formatCalendarMonth(month) })}
            rows={report?.spaces.map((space) => ({ ...space, id: space.spaceId })) ?? []}
          />
          <EarningsBreakdown
            title={t('earnings.byMonth')}
            rows={earnings.months.map((total) => ({
              ...total,
              id: total.month,
              title: formatCalendarMonth(total.month),
            }))}
          />
          <Text variant="caption" className="my-1">
            {t('earnings.explanation')}
          </Text>
          <ExportButton />
        </ScreenScrollView>
      ) : (
        <QueryFallback
          query={earningsQuery}
          skeleton={skeleton}
          errorTitle={t('earnings.loadFailed')}
        />
      )}
    </Screen>
  );
}
