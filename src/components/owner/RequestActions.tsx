import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReasonSheet } from './ReasonSheet';

import { Button, type ButtonProps, InlineAlert, RefusalAlert } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useAnswerRequest } from '@/hooks/owner/useAnswerRequest';
import type { BookingSummary } from '@/services/bookingService';
import { hasErrorCode } from '@/utils/apiError';
import { formatDay } from '@/utils/time';

const QUICK_REASONS = ['needed', 'vehicleSize', 'otherBooking'] as const;

function AcceptanceRefusal({ booking, error }: { booking: BookingSummary; error: Error | null }) {
  const { t } = useTranslation();

  if (!hasErrorCode(error, 'time_unavailable')) {
    return <RefusalAlert error={error} />;
  }
  const message = booking.series
    ? t('owner.requests.dayUnavailable', {
        day: formatDay(error.details.start as string, booking.space.timeZone),
      })
    : t('owner.requests.timeUnavailable');
  return <InlineAlert tone="error" message={message} />;
}

type RequestActionsProps = { booking: BookingSummary; size?: ButtonProps['size'] };

export function RequestActions({ booking, size }: RequestActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { accept, decline } = useAnswerRequest(booking.id);
  const [isDeclining, setIsDeclining] = useState(false);
  // The answered request stays on the screen until its list has reloaded.
  const isAccepting = accept.isPending || accept.data !== undefined;

  return (
    <>
      <AcceptanceRefusal booking={booking} error={accept.refusal} />
      {!isOnline && (
        <InlineAlert tone="neutral" icon="cloud-offline" message={t('owner.requests.offline')} />
      )}
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
        <Button
          label={t('owner.requests.decline')}
          variant="neutral"
          size={size}
          isDisabled={!isOnline || isAccepting}
          onPress={() => setIsDeclining(true)}
          className={isLargeText ? '' : 'flex-1'}
        />
        <Button
          label={t('owner.requests.accept')}
          size={size}
          isDisabled={!isOnline}
          isBusy={isAccepting}
          onPress={accept.mutate}
          className={isLargeText ? '' : 'flex-1'}
        />
      </View>
      <ReasonSheet
        isOpen={isDeclining}
        title={t('owner.decline.title')}
        message={t('owner.decline.message', { name: booking.driver.name })}
        confirmLabel={t('owner.decline.confirm')}
        offlineLabel={t('owner.requests.offline')}
        quickReasons={QUICK_REASONS.map((name) => t(`owner.reasons.${name}`))}
        isBusy={decline.isPending}
        refusal={decline.refusal}
        onSubmit={(reason) => decline.mutate(reason, { onSuccess: () => setIsDeclining(false) })}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}
