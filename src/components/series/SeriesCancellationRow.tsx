import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundAmount } from '@/components/bookings/RefundAmount';
import { ConfirmationSheet, ListRow } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useCancelSeries } from '@/hooks/series/useCancelSeries';
import type { Booking } from '@/services/bookingService';

type SeriesCancellationProps = {
  bookingId: string;
  terms: NonNullable<Booking['seriesCancellation']>;
};

function CancellationSheet(props: SeriesCancellationProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { dayCount, refundedDayCount, refund } = props.terms;
  const cancellation = useCancelSeries(props.bookingId);

  return (
    <ConfirmationSheet
      isOpen
      title={t('series.cancellation.title', { count: dayCount })}
      message={t(
        `series.cancellation.${refundedDayCount < dayCount ? 'partlyRefunded' : 'allRefunded'}`
      )}
      confirmLabel={t('bookings.cancellation.confirm')}
      offlineLabel={t('bookings.cancellation.offline')}
      cancelLabel={t('bookings.cancellation.keep')}
      isBusy={cancellation.isPending}
      refusal={cancellation.refusal}
      onConfirm={() => cancellation.mutate(refund)}
      onClose={props.onClose}>
      <RefundAmount amount={refund} />
    </ConfirmationSheet>
  );
}

/** Cancels each paid day of a series that has not started. */
export function SeriesCancellationRow(props: SeriesCancellationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="close-circle-outline"
        color={isOnline ? 'error' : undefined}
        title={t(isOnline ? 'series.cancellation.label' : 'bookings.cancellation.offline')}
        onPress={isOnline ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && <CancellationSheet {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
