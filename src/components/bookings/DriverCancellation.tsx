import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationTerms } from './CancellationTerms';
import { RefundAmount } from './RefundAmount';

import { Button, ConfirmationSheet } from '@/components/common';
import { SeriesTerms } from '@/components/series/SeriesTerms';
import { useCancelBooking } from '@/hooks/bookings/useCancelBooking';
import type { Booking } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';

function getConsequenceKey({ paymentId, freeCancellationDeadline }: Booking) {
  if (!paymentId) {
    return 'unpaid';
  }
  return freeCancellationDeadline ? 'refundable' : 'late';
}

/** Return which part of a series or a chain the cancellation removes, or `null` for neither. */
function getCancellationScope({ paymentId, series, seriesDays, originalBookingId }: Booking) {
  if (originalBookingId) {
    return 'extension';
  }
  if (paymentId) {
    return seriesDays.length > 0 ? 'oneDay' : null;
  }
  return series ? 'allDays' : null;
}

function CancellationSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const cancellation = useCancelBooking(booking.id);
  const refund = booking.cancellationRefund ?? 0;
  const scope = getCancellationScope(booking);
  const sentences = [
    t(`bookings.cancellation.${getConsequenceKey(booking)}`, {
      amount: formatMoney(booking.total),
    }),
    scope && t(`bookings.cancellation.scopes.${scope}.remark`),
    booking.extensions.length > 0 && t('bookings.cancellation.withExtensions'),
  ];

  return (
    <ConfirmationSheet
      isOpen
      title={t(
        scope ? `bookings.cancellation.scopes.${scope}.title` : 'bookings.cancellation.title'
      )}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('bookings.cancellation.confirm')}
      offlineLabel={t('bookings.cancellation.offline')}
      cancelLabel={t('bookings.cancellation.keep')}
      isBusy={cancellation.isPending}
      refusal={cancellation.refusal}
      onConfirm={() => cancellation.mutate({ expectedRefund: refund })}
      onClose={onClose}>
      {booking.paymentId && <RefundAmount amount={refund} />}
    </ConfirmationSheet>
  );
}

/** The refund terms, the cancel button and its confirmation. Render it while `cancel` is allowed. */
export function DriverCancellation({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const labelKey = booking.status === 'requested' ? 'cancelRequest' : 'cancelBooking';
  const scope = getCancellationScope(booking);
  const label = t(
    scope ? `bookings.cancellation.scopes.${scope}.label` : `bookings.cancellation.${labelKey}`
  );

  return (
    <>
      {scope === 'allDays' ? (
        <SeriesTerms />
      ) : (
        <CancellationTerms
          deadline={booking.freeCancellationDeadline}
          timeZone={booking.space.timeZone}
        />
      )}
      <Button
        label={label}
        offlineLabel={t('bookings.cancellation.offline')}
        variant="dangerText"
        size="small"

        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CancellationSheet booking={booking} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
