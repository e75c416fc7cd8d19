import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconActionButton, Rating, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { Profile } from '@/services/profileService';
import { formatPhone } from '@/utils/phones';

const MAX_TITLE_LENGTH = 14;

function ProfileDetails({ profile }: { profile: Profile }) {
  const isCompact = useIsNarrowWindow() || profile.name.length > MAX_TITLE_LENGTH;

  return (
    <View>
      <Text variant={isCompact ? 'subtitle' : 'title'} numberOfLines={2}>
        {profile.name}
      </Text>
      <Text variant="caption">{formatPhone(profile.phone)}</Text>
      {profile.ratingCount > 0 && (
        <Rating average={profile.ratingAvg} count={profile.ratingCount} />
      )}
    </View>
  );
}

export function ProfileCard({ profile, onEdit }: { profile: Profile; onEdit: () => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const avatarSize = useIsNarrowWindow() ? 48 : 64;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.name} url={profile.avatarUrl} size={avatarSize} />
        <View className="flex-1">{!isLargeText && <ProfileDetails profile={profile} />}</View>
        <IconActionButton
          icon="create-outline"
          variant="filled"
          label={t('profile.edit')}
          onPress={onEdit}
        />
      </View>
      {isLargeText && <ProfileDetails profile={profile} />}
    </Card>
  );
}
