import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { BookingStatusChip, Text } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';
import { formatPeriod } from '@/utils/time';

type OwnerBookingRowProps = { booking: BookingSummary; onPress?: () => void };

export function OwnerBookingRow({ booking, onPress }: OwnerBookingRowProps) {
  const { t } = useTranslation();
  const driverName = booking.driver.name || t('common.deletedUser');
  const content = (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="bodyBold">{formatPeriod(booking, booking.space.timeZone)}</Text>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" numberOfLines={1}>
            {`${driverName} · ${formatMoney(booking.total)}`}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {booking.space.title}
          </Text>
        </View>
        <BookingStatusChip status={booking.status} />
      </View>
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}
