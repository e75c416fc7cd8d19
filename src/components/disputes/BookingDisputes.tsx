import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DisputeCard } from './DisputeCard';

import { ListGroup, ListRow, RetryAlert } from '@/components/common';
import { useBookingDisputes } from '@/hooks/disputes/useDisputes';
import type { Booking } from '@/services/bookingService';

/** A card for each dispute of the booking, newest first. */
export function BookingDisputes({ booking }: { booking: Booking }) {
  const { data } = useBookingDisputes(booking);
  return data?.disputes.map((dispute) => (
    <DisputeCard key={dispute.id} dispute={dispute} timeZone={booking.space.timeZone} />
  ));
}

/** "Open dispute", while the server permits it. */
export function OpenDisputeRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isLoadingError, refetch } = useBookingDisputes(booking);
  const { id: bookingId, viewerRole } = booking;

  if (isLoadingError) {
    return <RetryAlert tone="neutral" message={t('disputes.loadFailed')} onRetry={refetch} />;
  }
  if (!data?.canOpen) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="shield-half-outline"
        title={t('disputes.open')}
        onPress={() => navigation.navigate('Dispute', { bookingId, viewerRole })}
      />
    </ListGroup>
  );
}
