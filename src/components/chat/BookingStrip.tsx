import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  BookingStatusChip,
  Icon,
  MAX_BAR_FONT_SCALE,
  Photo,
  Text,
  Touchable,
} from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { Thread } from '@/services/chatService';
import { radii } from '@/theme/theme';
import { formatPeriod } from '@/utils/time';

/** Opens the thread's booking, or its space while there is no booking. */
export function BookingStrip({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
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
        {!isNarrow && (
          <Photo url={thread.spacePhotoUrl} width={40} height={40} borderRadius={radii.small} />
        )}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              numberOfLines={1}
              className="shrink grow basis-24">
              {booking ? booking.address : space.title}
            </Text>
            {booking && <BookingStatusChip status={booking.status} />}
          </View>
          <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1}>
            {booking ? formatPeriod(booking, booking.timeZone) : space.address}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touchable>
    </View>
  );
}
