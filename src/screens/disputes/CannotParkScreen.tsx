import { useTranslation } from 'react-i18next';

import { ReplacementSpaces } from '@/components/bookings/ReplacementSpaces';
import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import { AppBar, ListGroup, QueryFallback, Screen, ScreenScrollView } from '@/components/common';
import { CannotParkForm } from '@/components/disputes/CannotParkForm';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { useBooking } from '@/hooks/bookings/useBooking';
import { useBookingDisputes } from '@/hooks/disputes/useDisputes';
import type { ScreenProps } from '@/navigation/types';
import type { Booking } from '@/services/bookingService';

function UrgentDispute({ booking }: { booking: Booking }) {
  const { data } = useBookingDisputes(booking);
  const dispute = data?.disputes.find(({ status }) => status === 'open');
  return dispute ? (
    <DisputeCard dispute={dispute} timeZone={booking.space.timeZone} />
  ) : (
    <CannotParkForm bookingId={booking.id} />
  );
}

export function CannotParkScreen({ route }: ScreenProps<'CannotPark'>) {
  const { t } = useTranslation();
  const bookingQuery = useBooking(route.params.bookingId);
  const booking = bookingQuery.data;

  return (
    <Screen>
      <AppBar title={t('disputes.cannotPark.title')} subtitle={booking?.space.title} />
      {booking ? (
        <ScreenScrollView>
          <ListGroup>
            <OpenThreadRow
              recipient="owner"
              bookingId={booking.id}
              subtitle={t('disputes.cannotPark.ownerHint')}
            />
          </ListGroup>
          <UrgentDispute booking={booking} />
          <ReplacementSpaces booking={booking} />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={bookingQuery} />
      )}
    </Screen>
  );
}
