import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '@/components/common';
import type { Booking } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';

/** What was paid for the booking and what goes back. Renders nothing while no money has moved. */
export function PaymentHistory({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  if (!booking.paymentId && booking.refunds.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {booking.paymentId && (
        <ListRow
          icon="receipt-outline"
          title={t(`bookings.history.${booking.seriesDays.length > 0 ? 'dayPayment' : 'payment'}`)}
          trailing={<Text variant="bodyBold">{formatMoney(booking.total)}</Text>}
        />
      )}
      {booking.refunds.map((refund) => (
        <ListRow
          key={refund.id}
          icon="arrow-undo-outline"
          title={t(`bookings.history.refundStatuses.${refund.status}`)}
          subtitle={t(`bookings.history.refundReasons.${refund.reason}`)}
          trailing={
            <Text variant="bodyBold" color="success">
              {formatMoney(refund.amount)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
