import { View } from 'react-native';

import { SeriesTerms } from './SeriesTerms';
import { SeriesTotal } from './SeriesTotal';

import { Card } from '@/components/common';
import type { QuotedSeries } from '@/hooks/series/useQuotedSeries';

export function SeriesQuoteSummary({ series }: { series: QuotedSeries }) {
  const { quote, quoteQuery } = series;
  if (!quote) {
    return null;
  }

  return (
    <View className="gap-3" style={{ opacity: quoteQuery.isPlaceholderData ? 0.5 : 1 }}>
      <Card>
        <SeriesTotal {...quote} />
      </Card>
      <SeriesTerms />
    </View>
  );
}
