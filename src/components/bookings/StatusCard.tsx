import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountdownRing } from './CountdownRing';

import { BOOKING_STATUS_STYLES, BookingStatusChip, Card, Icon, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { Booking } from '@/services/bookingService';
import { tones, useTheme } from '@/theme/theme';
import { MINUTE_MS } from '@/utils/time';

const PAYMENT_TIMEOUT_MS = 15 * MINUTE_MS;

function StatusGraphic({ booking }: { booking: Booking }) {
  const { colors } = useTheme();
  const { status, answerDeadline, paymentDeadline } = booking;
  const { tone, icon } = BOOKING_STATUS_STYLES[status];

  if (status === 'awaitingPayment' && paymentDeadline) {
    return <CountdownRing deadline={paymentDeadline} totalMs={PAYMENT_TIMEOUT_MS} tone={tone} />;
  }
  if (status === 'requested' && answerDeadline) {
    const totalMs = Date.parse(answerDeadline) - Date.parse(booking.createdAt);
    return <CountdownRing deadline={answerDeadline} totalMs={totalMs} tone={tone} />;
  }
  return (
    <View
      className="size-16 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[tones[tone].container] }}>
      <Icon name={icon} size={30} color={tones[tone].content} />
    </View>
  );
}

type StatusCardProps = {
  booking: Booking;
  title: string;
  message: string;
  /** Replaces the countdown or the icon of the status. */
  graphic?: ReactNode;
};

export function StatusCard({ booking, title, message, graphic }: StatusCardProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);

  return (
    <Card
      padding="none"
      className={`gap-3 px-3 py-4 ${isLargeText ? '' : 'flex-row items-center'}`}>
      {graphic ?? <StatusGraphic booking={booking} />}
      <View aria-live="polite" className={`gap-1.5 ${isLargeText ? '' : 'flex-1'}`}>
        <BookingStatusChip status={booking.status} />
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
    </Card>
  );
}
