import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, ListGroup, RefusalAlert } from '@/components/common';
import { FileSourceTiles, PickerAlerts, UploadRow } from '@/components/uploads';
import { useAvatarUpload } from '@/hooks/profile/useAvatarUpload';
import type { Profile } from '@/services/profileService';

export function AvatarEditor({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { uploads, updateProfile, removeAvatar } = useAvatarUpload();
  const [pendingUpload] = uploads.items;

  return (
    <View className="gap-3">
      <View className="items-center gap-1 pt-2">
        <Avatar name={profile.name} url={profile.avatarUrl} size={112} />
        {profile.avatarUrl && !pendingUpload && (
          <Button
            label={t('profile.removePhoto')}
            variant="dangerText"
            size="small"
            isBusy={updateProfile.isPending}
            onPress={removeAvatar}
          />
        )}
      </View>
      {pendingUpload ? (
        <ListGroup>
          <UploadRow item={pendingUpload} />
        </ListGroup>
      ) : (
        <FileSourceTiles isDisabled={uploads.isPicking} onSelect={uploads.pickFiles} />
      )}
      <PickerAlerts uploads={uploads} />
      <RefusalAlert error={updateProfile.refusal} />
    </View>
  );
}
