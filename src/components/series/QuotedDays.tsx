import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeriesCalendar } from './SeriesCalendar';

import { QuoteFallback } from '@/components/bookingForm/QuoteFallback';
import { InlineAlert, StatusChip } from '@/components/common';
import type { QuotedSeries } from '@/hooks/series/useQuotedSeries';

const STATE_STYLES = {
  free: { tone: 'success', icon: 'checkmark' },
  taken: { tone: 'warning', icon: 'car' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
} as const;
const STATES = ['free', 'taken', 'closed'] as const;

/** The days that a repeat booking would get, and those that it skips. */
export function QuotedDays({ series }: { series: QuotedSeries }) {
  const { t } = useTranslation();
  const { days, quote, quoteQuery } = series;
  if (!days) {
    return <QuoteFallback query={quoteQuery} skeletonClassName="h-56" />;
  }

  return (
    <View className="gap-3" style={{ opacity: quoteQuery.isFetching ? 0.5 : 1 }}>
      <SeriesCalendar
        days={days.map(({ date, state }) => ({
          ...STATE_STYLES[state],
          date,
          stateLabel: t(`bookingForm.intervalStates.${state}`),
          isSkipped: state !== 'free',
        }))}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {STATES.map((state) => {
          const dayCount = days.filter((day) => day.state === state).length;
          const label = t(`series.repeat.legend.${state}`, { dayCount });
          return dayCount > 0 && <StatusChip key={state} {...STATE_STYLES[state]} label={label} />;
        })}
      </View>
      {!quote && <InlineAlert tone="error" message={t('series.repeat.tooFewDays')} />}
    </View>
  );
}
