import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { OwnerBookingRow } from './OwnerBookingRow';

import { InlineAlert, ListGroup } from '@/components/common';
import type { Schemas } from '@/services/apiTypes';

type RemainingBookingsProps = {
  /** Its `bookings` are only the earliest of `bookingCount`. */
  query: UseQueryResult<Schemas['BookingConflicts']>;
  onBookingPress: (bookingId: string) => void;
};

/** The bookings that stay in place although the owner is about to stop offering their time. */
export function RemainingBookings({ query, onBookingPress }: RemainingBookingsProps) {
  const { t } = useTranslation();
  const { bookings, bookingCount } = query.data ?? {};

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
            onPress={() => onBookingPress(booking.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
