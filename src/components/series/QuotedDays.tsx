import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeriesCalendar } from './SeriesCalendar';

import { QuoteFallback } from '@/components/bookingForm/QuoteFallback';
import { INTERVAL_STYLES } from '@/components/bookingForm/intervalStyles';
import { InlineAlert, StatusChip, Text } from '@/components/common';
import type { QuotedSeries } from '@/hooks/series/useQuotedSeries';
import { playSelectionHaptic } from '@/utils/haptics';

const STATE_STYLES = { ...INTERVAL_STYLES, excluded: { tone: 'neutral', icon: 'close' } } as const;
const STATES = ['free', 'excluded', 'taken', 'closed'] as const;

type QuotedDaysProps = {
  series: QuotedSeries;
  excludedDates: string[];
  onToggleDate: (date: string) => void;
};

/** The days that a repeat booking would get, and those that it skips. */
export function QuotedDays({ series, excludedDates, onToggleDate }: QuotedDaysProps) {
  const { t } = useTranslation();
  const { quote, quoteQuery } = series;
  if (!series.days) {
    return <QuoteFallback query={quoteQuery} skeletonClassName="h-56" />;
  }

  function toggleDate(date: string) {
    playSelectionHaptic();
    onToggleDate(date);
  }

  const days = series.days.map(({ date, state: quotedState }) => {
    const isFree = quotedState === 'free';
    const state = isFree && excludedDates.includes(date) ? 'excluded' : quotedState;
    return {
      ...STATE_STYLES[state],
      date,
      state,
      stateLabel: t(`series.repeat.dayStates.${state}`),
      isSkipped: state !== 'free',
      onPress: isFree ? () => toggleDate(date) : undefined,
    };
  });

  return (
    <View className="gap-3" style={{ opacity: quoteQuery.isFetching ? 0.5 : 1 }}>
      <SeriesCalendar days={days} />
      <View className="gap-3 px-1.5">
        <View className="flex-row flex-wrap gap-1.5">
          {STATES.map((state) => {
            const dayCount = days.filter((day) => day.state === state).length;
            const label = `${t(`series.repeat.dayStates.${state}`)}: ${dayCount}`;
            return (
              dayCount > 0 && <StatusChip key={state} {...STATE_STYLES[state]} label={label} />
            );
          })}
        </View>
        {quote ? (
          <Text variant="caption">{t('series.repeat.excludeHint')}</Text>
        ) : (
          <InlineAlert tone="error" message={t('series.repeat.tooFewDays')} />
        )}
      </View>
    </View>
  );
}
