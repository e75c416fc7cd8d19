import { useTranslation } from 'react-i18next';

import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import { Avatar, ListGroup, ListRow } from '@/components/common';
import type { Booking } from '@/services/bookingService';

export function OwnerCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { owner } = booking;

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={owner.name} url={owner.avatarUrl} size={36} />}
        title={owner.name || t('common.deletedUser')}
        subtitle={t('bookings.owner')}
      />
      <OpenThreadRow recipient="owner" bookingId={booking.id} />
    </ListGroup>
  );
}
