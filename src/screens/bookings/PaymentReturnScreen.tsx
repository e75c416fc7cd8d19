import { useEffect } from 'react';

import type { ScreenProps } from '@/navigation/types';

/** Forwards the return link to the booking's detail, which asks the server about the payment. */
export function PaymentReturnScreen({ navigation, route }: ScreenProps<'PaymentReturn'>) {
  const bookingId = route.params?.booking;

  useEffect(() => {
    if (bookingId) {
      // After a cold start the stack holds no detail, and popTo() replaces this screen with one.
      navigation.popTo('BookingDetail', { bookingId, checksPayment: true });
    } else {
      navigation.popTo('Tabs', { screen: 'Bookings' });
    }
  }, [navigation, bookingId]);

  return null;
}
