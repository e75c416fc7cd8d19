import { StackActions, useNavigation } from '@react-navigation/native';

import type { Booking } from '@/services/bookingService';

/** Returns the function that replaces this screen with a new booking and opens its checkout. */
export function useOpenCreatedBooking() {
  const navigation = useNavigation();

  return ({ id, status }: Pick<Booking, 'id' | 'status'>) => {
    const params = { bookingId: id, startsPayment: status === 'awaitingPayment' };
    navigation.dispatch(StackActions.replace('BookingDetail', params));
  };
}
