import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLanguage } from '@/hooks/app/useLanguage';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { fetchProfile, type Profile, updateProfile } from '@/services/profileService';

export const PROFILE_KEY = ['profile'];

export function useProfile() {
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => fetchProfile(signal),
    meta: { isPersisted: true },
  });
}

function useProfileMutationOptions() {
  const queryClient = useQueryClient();
  return {
    mutationFn: updateProfile,
    // A response that arrives after sign-out finds no cached profile and stores nothing.
    onSuccess: (profile: Profile) =>
      queryClient.setQueryData<Profile>(PROFILE_KEY, (cachedProfile) =>
        cachedProfile?.id === profile.id ? profile : undefined
      ),
  };
}

export function useUpdateProfile() {
  return useApiMutation(useProfileMutationOptions());
}

/** Save the app's language on the server. A failure is retried on reconnect or the next launch. */
export function useServerLanguageSync(): void {
  const language = useLanguage();
  const savedLanguage = useProfile().data?.language;
  const isOnline = useIsOnline();
  const { mutate } = useMutation(useProfileMutationOptions());

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) {
      mutate({ language });
    }
  }, [isOnline, language, savedLanguage, mutate]);
}
