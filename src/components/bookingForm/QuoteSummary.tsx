import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CancellationTerms } from '@/components/bookings/CancellationTerms';
import { PriceBreakdown } from '@/components/bookings/PriceBreakdown';
import { Button, Card, InlineAlert, Skeleton } from '@/components/common';
import type { BookingFormState } from '@/hooks/bookingForm/useBookingForm';
import type { Quote } from '@/services/spaceService';
import { getErrorMessage } from '@/utils/apiError';
import { formatMoney } from '@/utils/numbers';
import { formatDayAndTime } from '@/utils/time';

function FullDayOffer({ quote, form }: { quote: Quote; form: BookingFormState }) {
  const { t } = useTranslation();
  const offer = quote.fullDayOffer;
  if (!offer) {
    return null;
  }
  const message = t('bookingForm.fullDayOffer', {
    end: formatDayAndTime(offer.end, form.schedule.timeZone),
    total: formatMoney(offer.total),
    saving: formatMoney(quote.total - offer.total),
  });
  const extendButton = (
    <Button
      label={t('bookingForm.acceptOffer')}
      variant="solid"
      size="small"
      isBusy={form.quoteQuery.isPlaceholderData}
      onPress={() => form.setPeriod({ start: form.period.start, end: Date.parse(offer.end) })}
    />
  );
  return <InlineAlert tone="primary" icon="pricetag" message={message} action={extendButton} />;
}

export function QuoteSummary({ form }: { form: BookingFormState }) {
  const { t } = useTranslation();
  const { quote, quoteQuery, problem, schedule } = form;

  if (quote) {
    return (
      <View className="gap-3" style={{ opacity: quoteQuery.isPlaceholderData ? 0.5 : 1 }}>
        <Card>
          <PriceBreakdown price={quote.price} />
        </Card>
        <FullDayOffer quote={quote} form={form} />
        {!problem && (
          <CancellationTerms
            deadline={quote.freeCancellationDeadline}
            timeZone={schedule.timeZone}
          />
        )}
      </View>
    );
  }
  if (quoteQuery.isFetching) {
    return <Skeleton className="h-[86px]" />;
  }
  if (quoteQuery.error) {
    return (
      <InlineAlert
        tone="error"
        message={`${t('bookingForm.quoteFailed')} ${getErrorMessage(quoteQuery.error)}`}
        action={
          <Button
            label={t('common.retry')}
            variant="dangerText"
            size="small"
            onPress={quoteQuery.refetch}
          />
        }
      />
    );
  }
  return null;
}
