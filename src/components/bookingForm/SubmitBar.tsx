import { useTranslation } from 'react-i18next';

import { ActionBar, Button, InlineAlert, RefusalAlert, Text } from '@/components/common';
import type { QuotedBooking } from '@/hooks/bookingForm/useQuotedBooking';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { QuotedSeries } from '@/hooks/series/useQuotedSeries';
import { formatCalendarDate } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/numbers';

type SubmitBarProps = {
  booking: QuotedBooking | QuotedSeries;
  isInstant: boolean;
  /** A day of a series that was taken between the quote and the submission. */
  lostDate?: string;
  onSubmit: (total: number) => void;
};

export function SubmitBar({ booking, isInstant, lostDate, onSubmit }: SubmitBarProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { quote, quoteQuery, problem, creation } = booking;
  const action = t(isInstant ? 'bookingForm.continueToPayment' : 'bookingForm.sendRequest');
  const label = quote ? `${action} · ${formatMoney(quote.total)}` : action;
  const isQuoteLoading = quoteQuery.isFetching && (!quote || quoteQuery.isPlaceholderData);

  return (
    <ActionBar>
      {/* A problem with the period is explained beside the period. */}
      {!problem && <RefusalAlert error={creation.refusal} />}
      {lostDate && (
        <InlineAlert
          tone="error"
          message={t('series.repeat.dayLost', { day: formatCalendarDate(lostDate) })}
        />
      )}
      {!isInstant && !isLargeText && (
        <Text variant="caption" className="text-center">
          {t('bookingForm.requestHint')}
        </Text>
      )}
      <Button
        label={label}
        offlineLabel={t('space.connectToBook')}
        isDisabled={problem !== null || (!quote && !isQuoteLoading)}
        isBusy={creation.isPending || (isQuoteLoading && !problem)}
        onPress={() => quote && onSubmit(quote.total)}
      />
    </ActionBar>
  );
}
