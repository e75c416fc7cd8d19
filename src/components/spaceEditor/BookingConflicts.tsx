import { useTranslation } from 'react-i18next';

import { InlineAlert, ListGroup, ListRow } from '@/components/common';
import { useBookingConflicts } from '@/hooks/spaceEditor/useBookingConflicts';
import type { AvailabilityRule } from '@/utils/spaceEditor/availability';
import { formatPeriod } from '@/utils/time';

const MAX_LISTED_BOOKINGS = 5;

type BookingConflictsProps = { spaceId: string; availability: AvailabilityRule[] };

/** Lists the bookings that `availability` no longer covers. */
export function BookingConflicts({ spaceId, availability }: BookingConflictsProps) {
  const { t } = useTranslation();
  const { data: conflicts, isError } = useBookingConflicts(spaceId, availability);

  if (isError) {
    return <InlineAlert tone="warning" message={t('spaceEditor.availability.conflictsUnknown')} />;
  }
  if (!conflicts?.bookingCount) {
    return null;
  }
  return (
    <>
      <InlineAlert
        tone="warning"
        icon="warning"
        message={t('spaceEditor.availability.conflicts', { count: conflicts.bookingCount })}
      />
      <ListGroup>
        {conflicts.bookings.slice(0, MAX_LISTED_BOOKINGS).map((booking) => (
          <ListRow
            key={booking.id}
            icon="calendar-outline"
            title={formatPeriod(booking, booking.space.timeZone)}
            subtitle={t(`common.bookingStatuses.${booking.status}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
