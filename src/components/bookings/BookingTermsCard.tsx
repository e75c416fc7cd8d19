import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookedSpaceRow } from './BookedSpaceRow';
import { BookingPeriod } from './BookingPeriod';
import { PriceBreakdown } from './PriceBreakdown';

import { Card, Divider, LicensePlate, Text } from '@/components/common';
import { BookingKindLabel } from '@/components/series/BookingKindLabel';
import { SeriesDays } from '@/components/series/SeriesDays';
import { SeriesTotal } from '@/components/series/SeriesTotal';
import type { Booking } from '@/services/bookingService';

/** The space, period, vehicle and price of a booking, as either party sees them. */
export function BookingTermsCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const unpaidSeries = booking.paymentId ? null : booking.series;

  return (
    <Card className="gap-3">
      <BookedSpaceRow space={booking.space} />
      <Divider />
      <BookingPeriod period={booking} timeZone={booking.space.timeZone} />
      {!booking.paymentId && <BookingKindLabel booking={booking} />}
      {unpaidSeries && <SeriesDays booking={booking} />}
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text color="onSurfaceVariant">{t('bookings.vehicle')}</Text>
        {booking.plate ? <LicensePlate plate={booking.plate} /> : <Text>—</Text>}
      </View>
      {unpaidSeries ? (
        <SeriesTotal dayCount={unpaidSeries.dayCount} total={unpaidSeries.total} />
      ) : (
        <PriceBreakdown price={booking.price} />
      )}
    </Card>
  );
}
