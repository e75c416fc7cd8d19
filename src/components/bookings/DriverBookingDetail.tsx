import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessInstructionCard } from './AccessInstruction';
import { BookingTermsCard } from './BookingTermsCard';
import { DriverActionBar } from './DriverActionBar';
import { DriverCancellation } from './DriverCancellation';
import { DriverStatusCard } from './DriverStatusCard';
import { NotificationsOffAlert } from './NotificationsOffAlert';
import { PaymentHistory } from './PaymentHistory';
import { PlateChangeRow } from './PlateChangeRow';
import { ReplacementSpaces } from './ReplacementSpaces';
import { TextCard } from './TextCard';

import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import { AppBar, ListGroup, Screen, ScreenScrollView } from '@/components/common';
import { BookingDisputes, OpenDisputeRow } from '@/components/disputes/BookingDisputes';
import { CannotParkRow } from '@/components/disputes/CannotParkRow';
import { ChainCard } from '@/components/extensions/ChainCard';
import { ExtendButton } from '@/components/extensions/ExtendButton';
import { DirectionsButton } from '@/components/parking/DirectionsButton';
import { ParkingPass } from '@/components/parking/ParkingPass';
import { SendToGuardRow } from '@/components/parking/SendToGuardRow';
import { BookingReviewCard } from '@/components/reviews/BookingReviewCard';
import { SeriesCard } from '@/components/series/SeriesCard';
import { usePayment } from '@/hooks/bookings/usePayment';
import { usePaymentParams } from '@/hooks/bookings/usePaymentParams';
import type { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useNotificationPrompt } from '@/hooks/notifications/useNotificationPrompt';
import type { Booking } from '@/services/bookingService';
import { hasParkingPass } from '@/utils/bookingDeadlines';
import { isUnfulfilled, needsReplacement } from '@/utils/bookingStates';
import { getNow } from '@/utils/clock';

type BookingProps = { booking: Booking };

function PassSection({ booking }: BookingProps) {
  return (
    <>
      <ParkingPass booking={booking} />
      <View className="flex-row flex-wrap gap-2">
        <DirectionsButton space={booking.space} />
        <ExtendButton booking={booking} />
      </View>
      <CannotParkRow booking={booking} />
      <NotificationsOffAlert subject="reminders" />
    </>
  );
}

function StatusSection(props: BookingProps & { isCheckingPayment: boolean }) {
  const { t } = useTranslation();
  const { booking } = props;

  return (
    <>
      <DriverStatusCard {...props} />
      {booking.status === 'requested' && <NotificationsOffAlert subject="answer" />}
      <TextCard title={t('bookings.reason')} text={booking.declineReason || booking.cancelReason} />
      {booking.status === 'completed' && (
        <BookingReviewCard bookingId={booking.id} spaceTitle={booking.space.title} />
      )}
      {isUnfulfilled(booking.status) && <PaymentHistory booking={booking} />}
      <BookingTermsCard booking={booking} />
      <AccessInstructionCard booking={booking} />
    </>
  );
}

type DriverBookingDetailProps = BookingProps & { refresh: ReturnType<typeof usePullToRefresh> };

export function DriverBookingDetail({ booking, refresh }: DriverBookingDetailProps) {
  const { t } = useTranslation();
  const payment = usePayment(booking);
  usePaymentParams(payment);
  // The system's prompt must not interrupt a payment.
  useNotificationPrompt(booking.status !== 'awaitingPayment' && !payment.isOpening);
  const { allowedActions, owner } = booking;
  const hasPass = hasParkingPass(booking);

  return (
    <Screen>
      <AppBar title={t(hasPass ? 'bookings.pass.title' : 'bookings.title')} />
      {/* A new key resets the scroll position, which brings a changed status into view. */}
      <ScreenScrollView key={hasPass ? 'pass' : booking.status} refresh={refresh}>
        {hasPass ? (
          <PassSection booking={booking} />
        ) : (
          <StatusSection booking={booking} isCheckingPayment={payment.isChecking} />
        )}
        <BookingDisputes booking={booking} />
        <ListGroup>
          <OpenThreadRow
            recipient="owner"
            bookingId={booking.id}
            subtitle={owner.name || t('common.deletedUser')}
          />
          {hasPass && <SendToGuardRow booking={booking} />}
          {allowedActions.includes('changePlate') && <PlateChangeRow booking={booking} />}
        </ListGroup>
        <ChainCard booking={booking} />
        {!isUnfulfilled(booking.status) && <PaymentHistory booking={booking} />}
        <SeriesCard booking={booking} />
        {hasPass && <TextCard title={t('bookings.rules')} text={booking.rules} />}
        <TextCard title={t('bookings.note')} text={booking.note} />
        <OpenDisputeRow booking={booking} />
        {allowedActions.includes('cancel') && <DriverCancellation booking={booking} />}
        {needsReplacement(booking, getNow()) && <ReplacementSpaces booking={booking} />}
      </ScreenScrollView>
      <DriverActionBar booking={booking} payment={payment} />
    </Screen>
  );
}
