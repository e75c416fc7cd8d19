import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { OwnerBookingRow } from './OwnerBookingRow';

import { InlineAlert, ListGroup } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';

const MAX_LISTED_BOOKINGS = 20;

/** The bookings that stay in place although the owner is about to stop offering their time. */
export function RemainingBookings({ query }: { query: UseQueryResult<BookingSummary[]> }) {
  const { t } = useTranslation();
  const bookings = query.data;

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
        message={t('owner.remaining.count', { count: bookings.length })}
      />
      <ListGroup>
        {bookings.slice(0, MAX_LISTED_BOOKINGS).map((booking) => (
          <OwnerBookingRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </>
  );
}
