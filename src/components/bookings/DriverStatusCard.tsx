import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RING_SIZE } from './CountdownRing';
import { StatusCard } from './StatusCard';

import type { Booking } from '@/services/bookingService';
import { useTheme } from '@/theme/theme';

const CANCELLED_STATES_BY_ACTOR = {
  driver: 'cancelledByDriver',
  owner: 'cancelledByOwner',
  staff: 'cancelledByStaff',
  system: 'cancelledBySystem',
} as const;

function getStateKey({ status, closedBy, paymentDeadline }: Booking) {
  switch (status) {
    case 'requested':
    case 'awaitingPayment':
      return status;
    case 'declined':
      return closedBy === 'system' ? 'declinedAsTaken' : 'declinedByOwner';
    case 'cancelled':
      return CANCELLED_STATES_BY_ACTOR[closedBy || 'system'];
    case 'expired':
      return paymentDeadline ? 'unpaid' : 'unanswered';
    default:
      return 'completed';
  }
}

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
  const stateKey = isCheckingPayment ? 'checkingPayment' : getStateKey(booking);

  return (
    <StatusCard
      booking={booking}
      title={t(`bookings.states.${stateKey}.title`)}
      message={t(`bookings.states.${stateKey}.message`)}
      graphic={isCheckingPayment ? <PaymentSpinner /> : undefined}
    />
  );
}
