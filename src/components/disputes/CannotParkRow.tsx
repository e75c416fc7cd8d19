import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import type { Booking } from '@/services/bookingService';
import { MINUTE_MS } from '@/utils/time';

const EARLY_ARRIVAL_MS = 30 * MINUTE_MS;

/** Appears on the pass from shortly before the start, when the driver can be at the space. */
export function CannotParkRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);

  if (Date.parse(booking.start) - now > EARLY_ARRIVAL_MS) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="warning" color="warning" />}
        title={t('disputes.cannotPark.title')}
        subtitle={t('disputes.cannotPark.subtitle')}
        onPress={() => navigation.navigate('CannotPark', { bookingId: booking.id })}
      />
    </ListGroup>
  );
}
