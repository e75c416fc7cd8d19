import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { registerPushToken } from '@/services/profileService';
import { isTransientError } from '@/utils/apiError';

const MAX_RETRY_COUNT = 3;

/** Send the device's push token at sign-in and launch, after an outage, and when it changes. */
export function usePushTokenRegistration(): void {
  const { notifications } = useAdapters();
  const isOnline = useIsOnline();
  const [token, setToken] = useState<string | null>(null);
  const { mutate: registerToken } = useMutation({
    mutationFn: (newToken: string) => registerPushToken(newToken),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(() => notifications.subscribeToPushToken(setToken), [notifications]);

  useEffect(() => {
    if (isOnline) {
      void notifications.getPushToken().then(setToken);
    }
  }, [isOnline, notifications]);

  useEffect(() => {
    if (isOnline && token) {
      registerToken(token);
    }
  }, [isOnline, token, registerToken]);
}
