import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BookingStatusChip, Icon, Photo, Text, Touchable } from '@/components/common';
import type { Thread } from '@/services/chatService';
import { radii } from '@/theme/theme';
import { formatPeriod } from '@/utils/time';

/** Opens the thread's booking, or its space while there is no booking. */
export function BookingStrip({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { space, booking } = thread;
  if (!space) {
    return null;
  }

  const openSubject = () =>
    booking
      ? navigation.navigate('BookingDetail', { bookingId: booking.id })
      : navigation.navigate('Space', { spaceId: space.id });

  return (
    <View className="border-b border-outlineVariant bg-surface">
      <Touchable onPress={openSubject} className="flex-row items-center gap-3 px-4 py-2.5">
        <Photo url={thread.spacePhotoUrl} width={40} height={40} borderRadius={radii.small} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={1} className="min-w-20 flex-1">
              {booking ? booking.address : space.title}
            </Text>
            {booking && <BookingStatusChip status={booking.status} />}
          </View>
          <Text variant="caption" numberOfLines={1}>
            {booking ? formatPeriod(booking, booking.timeZone) : space.address}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touchable>
    </View>
  );
}
