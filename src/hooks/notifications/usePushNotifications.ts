import { useNavigationState } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useServerLanguageSync } from '@/hooks/profile/useProfile';
import { registerPushToken } from '@/services/profileService';
import { subscribeToSignOut } from '@/stores/sessionStore';
import { isTransientError } from '@/utils/apiError';

const MAX_REGISTRATION_RETRIES = 3;
// On these screens the user waits for another person, so the permission's purpose is evident.
const PERMISSION_ROUTE_NAMES = ['BookingDetail', 'OwnedSpace', 'Thread'];

function usePushTokenRegistration(): void {
  const { notifications } = useAdapters();
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => {
      const token = await notifications.getPushToken();
      if (token) {
        await registerPushToken(token);
      }
    },
    retry: (failureCount, error) =>
      failureCount < MAX_REGISTRATION_RETRIES && isTransientError(error),
  });

  useEffect(() => {
    if (isOnline) {
      registerDevice();
    }
  }, [isOnline, registerDevice]);
}

function usePermissionPrompt(): void {
  const { notifications } = useAdapters();
  const isPromptDue = useNavigationState((state) =>
    state.routes.some((route) => PERMISSION_ROUTE_NAMES.includes(route.name))
  );

  useEffect(() => {
    if (isPromptDue) {
      void notifications.requestPermission();
    }
  }, [isPromptDue, notifications]);
}

/** Call this once, in a screen of the root stack that stays mounted for the whole session. */
export function usePushNotifications(): void {
  const { notifications } = useAdapters();
  usePushTokenRegistration();
  // The server writes pushes in the saved language.
  useServerLanguageSync();
  usePermissionPrompt();

  useEffect(() => subscribeToSignOut(() => void notifications.dismissAll()), [notifications]);
}
