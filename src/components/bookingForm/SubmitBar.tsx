import { useTranslation } from 'react-i18next';

import { ActionBar, Button, RefusalAlert, Text } from '@/components/common';
import type { BookingFormState } from '@/hooks/bookingForm/useBookingForm';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { formatMoney } from '@/utils/numbers';

type SubmitBarProps = { form: BookingFormState; isInstant: boolean; onSubmit: () => void };

export function SubmitBar({ form, isInstant, onSubmit }: SubmitBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { quote, quoteQuery, problem, creation } = form;
  const action = t(isInstant ? 'bookingForm.continueToPayment' : 'bookingForm.sendRequest');
  const label = quote ? `${action} · ${formatMoney(quote.total)}` : action;
  const isQuoteLoading = quoteQuery.isFetching && (!quote || quoteQuery.isPlaceholderData);

  return (
    <ActionBar>
      {/* A problem with the period is explained beside the period. */}
      {!problem && <RefusalAlert error={creation.refusal} />}
      {!isInstant && (
        <Text variant="caption" className="text-center">
          {t('bookingForm.requestHint')}
        </Text>
      )}
      <Button
        label={isOnline ? label : t('space.connectToBook')}
        isDisabled={!isOnline || problem !== null || (!quote && !isQuoteLoading)}
        isBusy={creation.isPending || (isQuoteLoading && !problem)}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
