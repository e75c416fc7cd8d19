import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconActionButton, Rating, Text } from '@/components/common';
import type { Profile } from '@/services/profileService';
import { formatPhone } from '@/utils/phones';

export function ProfileCard({ profile, onEdit }: { profile: Profile; onEdit: () => void }) {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-4">
      <Avatar name={profile.name} url={profile.avatarUrl} size={64} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {profile.name}
        </Text>
        <Text variant="caption">{formatPhone(profile.phone)}</Text>
        {profile.ratingCount > 0 && (
          <Rating average={profile.ratingAvg} count={profile.ratingCount} />
        )}
      </View>
      <IconActionButton
        icon="create-outline"
        variant="filled"
        label={t('profile.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}
