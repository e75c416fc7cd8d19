import { RootStack } from '../RootStack';

import { BookingDetailScreen } from '@/screens/bookings/BookingDetailScreen';
import { PaymentReturnScreen } from '@/screens/bookings/PaymentReturnScreen';
import { ExtendBookingScreen } from '@/screens/extensions/ExtendBookingScreen';

export type BookingParamList = {
  BookingDetail: { bookingId: string; startsPayment?: boolean; checksPayment?: boolean };
  ExtendBooking: { bookingId: string };
  /** The target of `app://payment-return?booking=ID`. */
  PaymentReturn: { booking?: string } | undefined;
};

export const bookingRoutes = (
  <>
    <RootStack.Screen
      name="BookingDetail"
      component={BookingDetailScreen}
      getId={({ params }) => params.bookingId}
    />
    <RootStack.Screen name="ExtendBooking" component={ExtendBookingScreen} />
    <RootStack.Screen
      name="PaymentReturn"
      component={PaymentReturnScreen}
      options={{ presentation: 'transparentModal', animation: 'none' }}
    />
  </>
);
