import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';

import { Button, InlineAlert } from '@/components/common';
import { useCancelBooking } from '@/hooks/bookings/useCancelBooking';
import type { Booking } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';

const QUICK_REASONS = ['needed', 'noAccess', 'repairs'] as const;

/** The cancel button and its confirmation. Render it while `cancel` is allowed. */
export function OwnerCancellation({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const cancellation = useCancelBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('bookings.cancellation.cancelBooking')}
        offlineLabel={t('bookings.cancellation.offline')}
        variant="dangerText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ReasonSheet
        isOpen={isConfirming}
        title={t('bookings.cancellation.title')}
        message={t('owner.booking.cancellationRefund', {
          name: booking.driver.name,
          amount: formatMoney(booking.cancellationRefund ?? 0),
        })}
        confirmLabel={t('bookings.cancellation.confirm')}
        offlineLabel={t('bookings.cancellation.offline')}
        cancelLabel={t('bookings.cancellation.keep')}
        quickReasons={QUICK_REASONS.map((name) => t(`owner.reasons.${name}`))}
        isBusy={cancellation.isPending}
        refusal={cancellation.refusal}
        onSubmit={(reason) => cancellation.mutate({ reason })}
        onClose={() => setIsConfirming(false)}>
        <InlineAlert tone="warning" icon="key" message={t('owner.booking.accessReminder')} />
      </ReasonSheet>
    </>
  );
}
