import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen, ScreenScrollView } from '@/components/common';
import { CannotParkForm } from '@/components/disputes/CannotParkForm';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { NearbyFreeSpaces } from '@/components/search/NearbyFreeSpaces';
import { useBooking } from '@/hooks/bookings/useBooking';
import { useNow } from '@/hooks/common/useNow';
import { useBookingDisputes } from '@/hooks/disputes/useDisputes';
import type { ScreenProps } from '@/navigation/types';
import type { Booking } from '@/services/bookingService';
import { parsePeriod, serializePeriod } from '@/utils/bookingPeriods';
import { getReplacementPeriod } from '@/utils/disputes';
import { MINUTE_MS } from '@/utils/time';

function UrgentDispute({ booking }: { booking: Booking }) {
  const { data } = useBookingDisputes(booking);
  const dispute = data?.disputes.find(({ status }) => status === 'open');
  return dispute ? (
    <DisputeCard dispute={dispute} timeZone={booking.space.timeZone} />
  ) : (
    <CannotParkForm bookingId={booking.id} />
  );
}

function ReplacementSpaces({ booking }: { booking: Booking }) {
  const { space, combinedStart: start, combinedEnd: end } = booking;
  const period = getReplacementPeriod(parsePeriod({ start, end }), useNow(MINUTE_MS));

  return (
    <NearbyFreeSpaces
      center={space}
      period={serializePeriod(period)}
      timeZone={space.timeZone}
      excludedSpaceId={space.id}
    />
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
          <UrgentDispute booking={booking} />
          <ReplacementSpaces booking={booking} />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={bookingQuery} />
      )}
    </Screen>
  );
}
