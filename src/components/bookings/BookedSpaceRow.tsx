import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Photo, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { Booking } from '@/services/bookingService';
import { useSessionStore } from '@/stores/sessionStore';

export function BookedSpaceRow({ space }: { space: Booking['space'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // A suspended driver sees their pass without a session.
  const isSignedIn = useSessionStore((state) => state.session !== null);

  return (
    <Touchable
      disabled={!isSignedIn}
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
      className="flex-row items-center gap-3">
      {!isLargeText && <Photo url={space.coverThumbnailUrl} width={56} height={56} />}
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {space.title || t('bookings.deletedSpace')}
        </Text>
        <Text variant="caption">{space.address}</Text>
      </View>
      {isSignedIn && <Icon name="chevron-forward" size={18} color="outline" />}
    </Touchable>
  );
}
