import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BookingStatusChip, Text } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';
import { formatPeriod } from '@/utils/time';

type OwnerBookingRowProps = { booking: BookingSummary; onPress: () => void };

export function OwnerBookingRow({ booking, onPress }: OwnerBookingRowProps) {
  const { t } = useTranslation();
  const driverName = booking.driver.name || t('common.deletedUser');

  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View className="gap-0.5 px-4 py-3">
        <Text variant="bodyBold">{formatPeriod(booking, booking.space.timeZone)}</Text>
        <Text variant="caption" numberOfLines={1}>
          {booking.space.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" className="shrink">
            {`${driverName} · ${formatMoney(booking.total)}`}
          </Text>
          <BookingStatusChip status={booking.status} />
        </View>
      </View>
    </TouchableRipple>
  );
}
