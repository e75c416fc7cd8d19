import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppBar, EmptyView, QueryFallback, Screen, Skeleton } from '@/components/common';
import { ExtensionForm } from '@/components/extensions/ExtensionForm';
import { useAvailability } from '@/hooks/bookingForm/useAvailability';
import { useBooking } from '@/hooks/bookings/useBooking';
import { useOpenCreatedBooking } from '@/hooks/bookings/useOpenCreatedBooking';
import { useSpace } from '@/hooks/space/useSpace';
import type { ScreenProps } from '@/navigation/types';
import type { Booking } from '@/services/bookingService';
import { findFreePeriodFrom } from '@/utils/bookingPeriods';
import { findUnpaidExtension } from '@/utils/bookingStates';

const SKELETON = (
  <View className="gap-3 px-5">
    <Skeleton className="h-28" />
    <Skeleton className="mb-8 h-10" />
    <Skeleton className="h-9" />
    <Skeleton className="h-14" />
  </View>
);

function NoFreeTimeView({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCreatedBooking = useOpenCreatedBooking();
  // After a lost response, the driver's own extension is what takes the time.
  const unpaidExtension = findUnpaidExtension(booking);

  if (unpaidExtension) {
    return (
      <EmptyView
        illustration="noBookings"
        title={t('extensions.unpaidTitle')}
        message={t('extensions.errors.extension_pending')}
        action={{
          label: t('extensions.openUnpaid'),
          onPress: () => openCreatedBooking(unpaidExtension),
        }}
      />
    );
  }
  return (
    <EmptyView
      illustration="noBookings"
      title={t('extensions.unavailableTitle')}
      message={t('extensions.unavailableMessage')}
      action={{
        label: t('bookings.findParking'),
        icon: 'search',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}

function ExtensionContent({ booking }: { booking: Booking }) {
  const spaceQuery = useSpace(booking.spaceId);
  const availabilityQuery = useAvailability(booking.spaceId);

  if (!spaceQuery.data) {
    return <QueryFallback query={spaceQuery} skeleton={SKELETON} />;
  }
  if (!availabilityQuery.data) {
    return <QueryFallback query={availabilityQuery} skeleton={SKELETON} />;
  }
  const freePeriod = findFreePeriodFrom(Date.parse(booking.combinedEnd), availabilityQuery.data);
  if (!freePeriod) {
    return <NoFreeTimeView booking={booking} />;
  }
  return (
    <ExtensionForm
      key={freePeriod.start}
      booking={booking}
      intervals={availabilityQuery.data}
      freePeriod={freePeriod}
      isInstant={spaceQuery.data.instantBooking}
    />
  );
}

export function ExtendBookingScreen({ route }: ScreenProps<'ExtendBooking'>) {
  const { t } = useTranslation();
  const bookingQuery = useBooking(route.params.bookingId);
  const booking = bookingQuery.data;

  return (
    <Screen isPlain>
      <AppBar title={t('extensions.title')} subtitle={booking?.space.title} />
      {booking ? (
        <ExtensionContent booking={booking} />
      ) : (
        <QueryFallback query={bookingQuery} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
