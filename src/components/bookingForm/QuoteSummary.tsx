import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuoteFallback } from './QuoteFallback';

import { CancellationTerms } from '@/components/bookings/CancellationTerms';
import { PriceBreakdown } from '@/components/bookings/PriceBreakdown';
import { Button, Card, InlineAlert } from '@/components/common';
import type { QuotedBooking } from '@/hooks/bookingForm/useQuotedBooking';
import type { Period } from '@/utils/bookingPeriods';
import { formatMoney } from '@/utils/numbers';
import { formatDayAndTime } from '@/utils/time';

type QuoteSummaryProps = {
  booking: QuotedBooking;
  period: Period;
  timeZone: string;
  onPeriodChange: (period: Period) => void;
};

function FullDayOffer({ booking, period, timeZone, onPeriodChange }: QuoteSummaryProps) {
  const { t } = useTranslation();
  const { quote, quoteQuery } = booking;
  const offer = quote?.fullDayOffer;
  if (!offer) {
    return null;
  }
  const message = t('bookingForm.fullDayOffer', {
    end: formatDayAndTime(offer.end, timeZone),
    total: formatMoney(offer.total),
    saving: formatMoney(quote.total - offer.total),
  });
  const extendButton = (
    <Button
      label={t('bookingForm.acceptOffer')}
      variant="solid"
      size="small"
      isBusy={quoteQuery.isPlaceholderData}
      onPress={() => onPeriodChange({ start: period.start, end: Date.parse(offer.end) })}
    />
  );
  return <InlineAlert tone="primary" icon="pricetag" message={message} action={extendButton} />;
}

export function QuoteSummary(props: QuoteSummaryProps) {
  const { quote, quoteQuery, problem } = props.booking;
  if (!quote) {
    return <QuoteFallback query={quoteQuery} skeletonClassName="h-[86px]" />;
  }

  return (
    <View className="gap-3" style={{ opacity: quoteQuery.isPlaceholderData ? 0.5 : 1 }}>
      <Card>
        <PriceBreakdown price={quote.price} />
      </Card>
      <FullDayOffer {...props} />
      {!problem && (
        <CancellationTerms deadline={quote.freeCancellationDeadline} timeZone={props.timeZone} />
      )}
    </View>
  );
}
