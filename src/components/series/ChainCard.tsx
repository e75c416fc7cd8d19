import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BookingStatusChip, ListGroup, ListRow } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';
import { formatDayAndTime } from '@/utils/time';

/** Links an extension to its original booking, and a booking to its later extensions. */
export function ChainCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { originalBookingId, extensions } = booking;
  if (!originalBookingId && extensions.length === 0) {
    return null;
  }

  function openBooking(bookingId: string) {
    navigation.navigate('BookingDetail', { bookingId }, { pop: true });
  }

  return (
    <ListGroup>
      {originalBookingId && (
        <ListRow
          icon="link-outline"
          title={t('series.extension.original')}
          onPress={() => openBooking(originalBookingId)}
        />
      )}
      {extensions.map(({ id, end, total, status }) => (
        <ListRow
          key={id}
          icon="add-circle-outline"
          title={`${t('series.extension.label')} · ${formatMoney(total)}`}
          subtitle={t('bookings.pass.until', {
            time: formatDayAndTime(end, booking.space.timeZone),
          })}
          trailing={<BookingStatusChip status={status} />}
          onPress={() => openBooking(id)}
        />
      ))}
    </ListGroup>
  );
}
