import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BOOKING_STATUS_STYLES, Icon, ListGroup, ListRow } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { tones } from '@/theme/theme';
import { formatMoney } from '@/utils/numbers';
import { formatDayAndTime } from '@/utils/time';

function StatusIcon({ status }: Pick<Booking, 'status'>) {
  const { icon, tone } = BOOKING_STATUS_STYLES[status];
  return <Icon name={icon} color={tones[tone].content} />;
}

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
          title={t('extensions.original')}
          onPress={() => openBooking(originalBookingId)}
        />
      )}
      {extensions.map(({ id, end, total, status }) => (
        <ListRow
          key={id}
          leading={<StatusIcon status={status} />}
          title={`${t('extensions.label')} · ${formatMoney(total)}`}
          subtitle={t('extensions.summary', {
            status: t(`common.bookingStatuses.${status}`),
            time: formatDayAndTime(end, booking.space.timeZone),
          })}
          onPress={() => openBooking(id)}
        />
      ))}
    </ListGroup>
  );
}
