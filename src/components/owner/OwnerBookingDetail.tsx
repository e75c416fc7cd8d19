import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OwnerCancellation } from './OwnerCancellation';
import { RequestActions } from './RequestActions';

import { BookingTermsCard } from '@/components/bookings/BookingTermsCard';
import { PaymentHistory } from '@/components/bookings/PaymentHistory';
import { StatusCard } from '@/components/bookings/StatusCard';
import { TextCard } from '@/components/bookings/TextCard';
import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import {
  ActionBar,
  AppBar,
  Avatar,
  Button,
  InlineAlert,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
} from '@/components/common';
import { BookingDisputes, OpenDisputeRow } from '@/components/disputes/BookingDisputes';
import type { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { Booking } from '@/services/bookingService';
import { getBookingState } from '@/utils/bookingStates';

function AccessReminder({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <InlineAlert
      tone="warning"
      icon="key"
      message={t('owner.booking.accessReminder')}
      action={
        <Button
          label={t('owner.booking.editAccess')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('SpaceEditor', { spaceId, step: 'details' })}
        />
      }
    />
  );
}

type OwnerBookingDetailProps = { booking: Booking; refresh: ReturnType<typeof usePullToRefresh> };

export function OwnerBookingDetail({ booking, refresh }: OwnerBookingDetailProps) {
  const { t } = useTranslation();
  const { driver, allowedActions } = booking;
  const state = getBookingState(booking);

  return (
    <Screen>
      <AppBar title={t('owner.booking.title')} />
      <ScreenScrollView refresh={refresh}>
        <StatusCard
          booking={booking}
          title={t(`owner.booking.states.${state}.title`)}
          message={t(`owner.booking.states.${state}.message`)}
        />
        {booking.status === 'cancelled' && booking.paymentId && (
          <AccessReminder spaceId={booking.spaceId} />
        )}
        <TextCard
          title={t('bookings.reason')}
          text={booking.declineReason || booking.cancelReason}
        />
        <BookingDisputes booking={booking} />
        <ListGroup>
          <ListRow
            leading={<Avatar name={driver.name} url={driver.avatarUrl} size={36} />}
            title={driver.name || t('common.deletedUser')}
            subtitle={t('owner.booking.driver')}
          />
          <OpenThreadRow recipient="driver" bookingId={booking.id} />
        </ListGroup>
        <TextCard title={t('owner.booking.note')} text={booking.note} />
        <BookingTermsCard booking={booking} />
        <PaymentHistory booking={booking} />
        <OpenDisputeRow booking={booking} />
        {allowedActions.includes('cancel') && <OwnerCancellation booking={booking} />}
      </ScreenScrollView>
      {allowedActions.includes('accept') && (
        <ActionBar>
          <RequestActions booking={booking} />
        </ActionBar>
      )}
    </Screen>
  );
}
