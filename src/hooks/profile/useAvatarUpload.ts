import { useUpdateProfile } from './useProfile';

import { useTemporaryUploads } from '@/hooks/uploads/useUploads';

/** Picks a photo and makes it the avatar as soon as it has been uploaded. */
export function useAvatarUpload() {
  const updateProfile = useUpdateProfile();
  const uploads = useTemporaryUploads({ purpose: 'avatar', limit: 1, onUploaded: saveAvatar });

  function saveAvatar(avatarId: string | null) {
    updateProfile.mutate({ avatarId }, { onSettled: () => uploads.clear() });
  }

  return { uploads, updateProfile, removeAvatar: () => saveAvatar(null) };
}
