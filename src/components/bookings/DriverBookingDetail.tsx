import { useTranslation } from 'react-i18next';

import { AccessInstructionCard } from './AccessInstruction';
import { BookingTermsCard } from './BookingTermsCard';
import { DriverActionBar } from './DriverActionBar';
import { DriverCancellation } from './DriverCancellation';
import { DriverStatusCard } from './DriverStatusCard';
import { OwnerCard } from './OwnerCard';
import { ParkingPass } from './ParkingPass';
import { PaymentHistory } from './PaymentHistory';
import { TextCard } from './TextCard';

import { AppBar, Screen, ScreenScrollView } from '@/components/common';
import { BookingDisputes, OpenDisputeRow } from '@/components/disputes/BookingDisputes';
import { CannotParkRow } from '@/components/disputes/CannotParkRow';
import { BookAgainBar } from '@/components/favourites/BookAgainBar';
import { PassActions } from '@/components/parking/PassActions';
import { BookingReviewCard } from '@/components/reviews/BookingReviewCard';
import { ChainCard } from '@/components/series/ChainCard';
import { ExtendButton } from '@/components/series/ExtendButton';
import { PlateChange } from '@/components/series/PlateChange';
import { SeriesDaysCard } from '@/components/series/SeriesDays';
import { usePayment } from '@/hooks/bookings/usePayment';
import { usePaymentParams } from '@/hooks/bookings/usePaymentParams';
import type { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { Booking } from '@/services/bookingService';
import { hasParkingPass } from '@/utils/bookingDeadlines';

type DriverBookingDetailProps = { booking: Booking; refresh: ReturnType<typeof usePullToRefresh> };

export function DriverBookingDetail({ booking, refresh }: DriverBookingDetailProps) {
  const { t } = useTranslation();
  const payment = usePayment(booking);
  usePaymentParams(payment);
  const hasPass = hasParkingPass(booking);

  return (
    <Screen>
      <AppBar title={t(hasPass ? 'bookings.pass.title' : 'bookings.title')} />
      {/* A new key resets the scroll position, which brings a changed status into view. */}
      <ScreenScrollView key={hasPass ? 'pass' : booking.status} refresh={refresh}>
        {hasPass ? (
          <>
            <ParkingPass booking={booking} />
            <PassActions booking={booking}>
              <ExtendButton booking={booking} />
            </PassActions>
          </>
        ) : (
          <>
            <DriverStatusCard booking={booking} isCheckingPayment={payment.isChecking} />
            <TextCard
              title={t('bookings.reason')}
              text={booking.declineReason || booking.cancelReason}
            />
            {booking.status === 'completed' && (
              <BookingReviewCard bookingId={booking.id} spaceTitle={booking.space.title} />
            )}
            <BookingTermsCard booking={booking} />
            <AccessInstructionCard booking={booking} />
          </>
        )}
        {hasPass && <CannotParkRow booking={booking} />}
        <BookingDisputes booking={booking} />
        <ChainCard booking={booking} />
        <SeriesDaysCard booking={booking} />
        {booking.allowedActions.includes('changePlate') && <PlateChange booking={booking} />}
        <PaymentHistory booking={booking} />
        <OwnerCard booking={booking} />
        {hasPass && <TextCard title={t('bookings.rules')} text={booking.rules} />}
        <TextCard title={t('bookings.note')} text={booking.note} />
        <OpenDisputeRow booking={booking} />
        {booking.allowedActions.includes('cancel') && <DriverCancellation booking={booking} />}
      </ScreenScrollView>
      <DriverActionBar booking={booking} payment={payment} />
      {!hasPass && booking.status === 'completed' && <BookAgainBar booking={booking} />}
    </Screen>
  );
}
