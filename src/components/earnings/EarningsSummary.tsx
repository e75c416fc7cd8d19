import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DailyChart } from './DailyChart';

import { Icon, ListRow, Skeleton, Text } from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useNow } from '@/hooks/common/useNow';
import { useMonthReport } from '@/hooks/earnings/useEarnings';
import { getMonth, getToday } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/numbers';
import { getZonedTime, HOUR_MS } from '@/utils/time';

const CHART_DAY_COUNT = 12;

/** This month's earnings with a chart of its latest days. It opens the Earnings screen. */
export function EarningsSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const today = getZonedTime(useNow(HOUR_MS));
  const { data: report, isFetching } = useMonthReport(getMonth(getToday()));
  const monthNames = t('earnings.summary.monthNames', { returnObjects: true });
  const lastChartDay = Math.max(today.date(), CHART_DAY_COUNT);

  function openEarnings() {
    navigation.navigate('Earnings');
  }

  if (!report && !isFetching) {
    return <ListRow icon="wallet-outline" title={t('earnings.title')} onPress={openEarnings} />;
  }
  return (
    <TouchableRipple role="button" onPress={openEarnings}>
      <View className="flex-row items-center gap-3 px-4 py-3.5">
        <View className="shrink grow">
          <Text variant="caption">
            {t('earnings.summary.earnedIn', { month: monthNames[today.month()] })}
          </Text>
          {report ? (
            <>
              <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(report.amount)}
              </Text>
              <Text variant="caption">
                {t('earnings.bookingCount', { count: report.bookingCount })}
              </Text>
            </>
          ) : (
            <Skeleton className="mt-2 h-11 w-32" />
          )}
        </View>
        {report && !isNarrow && (
          <DailyChart
            amounts={report.dailyAmounts.slice(lastChartDay - CHART_DAY_COUNT, lastChartDay)}
            height={52}
            className="w-[120px]"
          />
        )}
        <Icon name="chevron-forward" size={18} color="outline" />
      </View>
    </TouchableRipple>
  );
}
