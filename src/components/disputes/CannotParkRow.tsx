import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { useCurrentBookingId } from '@/hooks/parking/useCurrentBookingId';
import type { Booking } from '@/services/bookingService';
import { MINUTE_MS } from '@/utils/time';

const EARLY_ARRIVAL_MS = 30 * MINUTE_MS;

/** Appears on the pass from shortly before the start, when the driver can be at the space. */
export function CannotParkRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  // A dispute is urgent only until its booking ends, and refunds only that booking's payment.
  const bookingId = useCurrentBookingId(booking, now);

  if (Date.parse(booking.combinedStart) - now > EARLY_ARRIVAL_MS) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="warning" color="warning" />}
        title={t('disputes.cannotPark.title')}
        subtitle={t('disputes.cannotPark.subtitle')}
        onPress={() => navigation.navigate('CannotPark', { bookingId })}
      />
    </ListGroup>
  );
}
