import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { findUnpaidExtension } from '@/utils/bookingStates';

/** Opens the extension form, or the extension that still awaits an answer or a payment. */
export function ExtendButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!booking.allowedActions.includes('extend')) {
    return null;
  }
  const unpaidExtension = findUnpaidExtension(booking);

  return (
    <Button
      label={t('extensions.extend')}
      icon="add-circle-outline"
      variant="tonal"
      className="grow"
      onPress={() =>
        unpaidExtension
          ? navigation.navigate('BookingDetail', { bookingId: unpaidExtension.id })
          : navigation.navigate('ExtendBooking', { bookingId: booking.id })
      }
    />
  );
}
