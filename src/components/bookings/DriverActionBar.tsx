import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RenewalBar } from './RenewalBar';

import { ActionBar, Button, InlineAlert, RefusalAlert, Text } from '@/components/common';
import { BookAgainBar } from '@/components/favourites/BookAgainBar';
import type { Payment } from '@/hooks/bookings/usePayment';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { Booking } from '@/services/bookingService';
import { hasParkingPass } from '@/utils/bookingDeadlines';
import { isUnfulfilled } from '@/utils/bookingStates';
import { formatMoney } from '@/utils/numbers';
import { getSeriesTotal } from '@/utils/series';

type DriverActionBarProps = { booking: Booking; payment: Payment };

function PaymentNotice({ booking, payment }: DriverActionBarProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  if (payment.refusal) {
    return <RefusalAlert error={payment.refusal} />;
  }
  if (booking.paymentStatus === 'failed') {
    return <InlineAlert tone="error" message={t('bookings.payment.failed')} />;
  }
  if (payment.isUnconfirmed) {
    return <InlineAlert tone="warning" message={t('bookings.payment.unconfirmed')} />;
  }
  return isLargeText ? null : (
    <Text variant="caption" className="text-center">
      {t('bookings.payment.hint')}
    </Text>
  );
}

function PayButton({ booking, payment }: DriverActionBarProps) {
  const { t } = useTranslation();
  const shared = {
    onPress: payment.openCheckout,
    isBusy: payment.isOpening,
    offlineLabel: t('bookings.payment.offline'),
  };

  if (payment.isChecking) {
    return <Button {...shared} label={t('bookings.payment.reopen')} variant="tonal" />;
  }
  const label = t('bookings.payment.pay', { amount: formatMoney(getSeriesTotal(booking)) });
  return <Button {...shared} label={label} icon="card" />;
}

/** The driver's next step: pay, request or book again, or look for another space. */
export function DriverActionBar({ booking, payment }: DriverActionBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (booking.allowedActions.includes('pay')) {
    return (
      <ActionBar>
        {!payment.isChecking && <PaymentNotice booking={booking} payment={payment} />}
        <PayButton booking={booking} payment={payment} />
      </ActionBar>
    );
  }
  if (booking.renewal) {
    return <RenewalBar booking={booking} renewal={booking.renewal} />;
  }
  if (booking.status === 'completed' && !hasParkingPass(booking)) {
    return <BookAgainBar booking={booking} />;
  }
  if (isUnfulfilled(booking.status)) {
    return (
      <ActionBar>
        <Button
          label={t('bookings.findParking')}
          icon="search"
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
        />
      </ActionBar>
    );
  }
  return null;
}
