import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow } from '@/components/common';
import type { Booking } from '@/services/bookingService';

export function OwnerRow({ owner }: { owner: Booking['owner'] }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={owner.name} url={owner.avatarUrl} size={36} />}
        title={owner.name}
        subtitle={t('bookings.owner')}
      />
    </ListGroup>
  );
}
