import { useTranslation } from 'react-i18next';

import { ActionBar, Button, InlineAlert, RefusalAlert } from '@/components/common';
import { useCreateBooking } from '@/hooks/bookingForm/useCreateBooking';
import { useOpenCreatedBooking } from '@/hooks/bookings/useOpenCreatedBooking';
import type { Booking } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';
import { getSeriesTotal } from '@/utils/series';

type RenewalProps = { booking: Booking; renewal: NonNullable<Booking['renewal']> };

function RenewalChanges({ booking, renewal }: RenewalProps) {
  const { t } = useTranslation();
  const freeDayCount = renewal.repeatDates?.length ?? 1;
  const total = formatMoney(renewal.total);

  if (booking.series && freeDayCount < booking.series.dayCount) {
    const values = { freeDayCount, dayCount: booking.series.dayCount, total };
    return <InlineAlert tone="warning" message={t('bookings.renewal.fewerDays', values)} />;
  }
  if (renewal.total !== getSeriesTotal(booking)) {
    const values = { previousTotal: formatMoney(getSeriesTotal(booking)), total };
    return <InlineAlert tone="warning" message={t('bookings.renewal.priceChanged', values)} />;
  }
  return null;
}

/** Books the period of an expired booking again, in one tap. */
export function RenewalBar({ booking, renewal }: RenewalProps) {
  const { t } = useTranslation();
  const openCreatedBooking = useOpenCreatedBooking();
  const creation = useCreateBooking({
    spaceId: booking.spaceId,
    plate: booking.plate,
    note: booking.note,
    originalBookingId: booking.originalBookingId ?? undefined,
    start: renewal.start,
    end: renewal.end,
    repeatDates: renewal.repeatDates ?? undefined,
  });
  const label = `${t('bookings.renewal.request')} · ${formatMoney(renewal.total)}`;

  return (
    <ActionBar>
      <RefusalAlert error={creation.refusal} />
      <RenewalChanges booking={booking} renewal={renewal} />
      <Button
        label={label}
        offlineLabel={t('space.connectToBook')}
        icon="refresh"

        isBusy={creation.isPending}
        onPress={() => creation.submitDraft(renewal.total, openCreatedBooking)}
      />
    </ActionBar>
  );
}
