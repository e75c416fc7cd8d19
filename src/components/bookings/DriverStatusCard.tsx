import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RING_SIZE } from './CountdownRing';
import { StatusCard } from './StatusCard';

import type { Booking } from '@/services/bookingService';
import { useTheme } from '@/theme/theme';
import { getBookingState } from '@/utils/bookingStates';

function PaymentSpinner() {
  const { colors } = useTheme();
  return (
    <View className="items-center justify-center" style={{ width: RING_SIZE, height: RING_SIZE }}>
      <ActivityIndicator size={56} color={colors.accent} />
    </View>
  );
}

type DriverStatusCardProps = { booking: Booking; isCheckingPayment: boolean };

/** Explains the status of a booking that has no parking pass. */
export function DriverStatusCard({ booking, isCheckingPayment }: DriverStatusCardProps) {
  const { t } = useTranslation();
  const stateKey = isCheckingPayment ? 'checkingPayment' : getBookingState(booking);
  if (stateKey === 'paid' || stateKey === 'active') {
    return null;
  }

  return (
    <StatusCard
      booking={booking}
      title={t(`bookings.states.${stateKey}.title`)}
      message={t(`bookings.states.${stateKey}.message`)}
      graphic={isCheckingPayment ? <PaymentSpinner /> : undefined}
    />
  );
}
