import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import type { Schemas } from '@/services/apiTypes';
import { formatDayAndTime, formatTimeZoneLabel } from '@/utils/time';

export function BlockingBookingCard({ booking }: { booking: Schemas['BlockingBooking'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endTime = formatDayAndTime(booking.end, booking.timeZone);
  const zoneLabel = formatTimeZoneLabel(booking.end, booking.timeZone);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Icon name="time" color="warning" />
        <Text role="heading" variant="subtitle" className="flex-1">
          {t('account.deletion.blockedTitle')}
        </Text>
      </View>
      <Text color="onSurfaceVariant">
        {t('account.deletion.blockedMessage', {
          end: zoneLabel ? `${endTime} (${zoneLabel})` : endTime,
        })}
      </Text>
      <Button
        label={t('account.deletion.openBooking')}
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </Card>
  );
}
