import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen, ScreenScrollView } from '@/components/common';
import { AvatarEditor } from '@/components/profile/AvatarEditor';
import { NameForm } from '@/components/profile/NameForm';
import { useProfile, useUpdateProfile } from '@/hooks/profile/useProfile';
import type { ScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const updateProfile = useUpdateProfile();
  const profile = profileQuery.data;
  const isSaved = updateProfile.data !== undefined;

  // Leaving from `onSuccess` would come before the render that ends the discard confirmation.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen isPlain>
      <AppBar title={t('profile.edit')} />
      {profile ? (
        <ScreenScrollView gap={20}>
          <AvatarEditor profile={profile} />
          <NameForm
            initialName={profile.name}
            confirmsDiscard={!isSaved}
            submitLabel={t('common.save')}
            isBusy={updateProfile.isPending}
            refusal={updateProfile.refusal}
            onSubmit={(name) => updateProfile.mutate({ name })}
          />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={profileQuery} />
      )}
    </Screen>
  );
}
