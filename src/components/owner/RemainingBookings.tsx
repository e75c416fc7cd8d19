import { useTranslation } from 'react-i18next';

import { OwnerBookingRow } from './OwnerBookingRow';

import { InlineAlert, ListGroup } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';

type RemainingBookingsProps = {
  query: { isError: boolean; isPaused: boolean };
  /** `undefined` until `query` succeeds. */
  bookings?: BookingSummary[];
  /** The total. `bookings` holds only the earliest ones. */
  bookingCount?: number;
  onBookingPress?: (bookingId: string) => void;
};

/** The bookings that stay in place although the owner is about to stop offering their time. */
export function RemainingBookings(props: RemainingBookingsProps) {
  const { t } = useTranslation();
  const { query, bookings, bookingCount, onBookingPress } = props;

  if (!bookings) {
    const isUnknown = query.isError || query.isPaused;
    return (
      <InlineAlert
        tone={isUnknown ? 'warning' : 'neutral'}
        message={t(isUnknown ? 'owner.remaining.unknown' : 'owner.remaining.checking')}
      />
    );
  }
  if (bookings.length === 0) {
    return (
      <InlineAlert tone="success" icon="checkmark-circle" message={t('owner.remaining.none')} />
    );
  }
  return (
    <>
      <InlineAlert
        tone="warning"
        icon="warning"
        message={t('owner.remaining.count', { count: bookingCount })}
      />
      <ListGroup>
        {bookings.map((booking) => (
          <OwnerBookingRow
            key={booking.id}
            booking={booking}
            onPress={onBookingPress && (() => onBookingPress(booking.id))}
          />
        ))}
      </ListGroup>
    </>
  );
}
