import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLanguage } from '@/hooks/app/useLanguage';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { PROFILE_KEY } from '@/hooks/profile/useProfile';
import { verifyCode } from '@/services/authService';
import { startSession } from '@/stores/sessionStore';
import { hasErrorCode } from '@/utils/apiError';

type Credentials = { phone: string; code: string; name?: string };

function useOpenSession() {
  const queryClient = useQueryClient();
  const language = useLanguage();
  // A code works once, so a retry after a lost response has to name the first attempt.
  const [idempotencyKey] = useState(() => randomUUID());

  return async (credentials: Credentials): Promise<void> => {
    const { token, user } = await verifyCode({ ...credentials, language }, idempotencyKey);
    queryClient.setQueryData(PROFILE_KEY, user);
    startSession({ token, userId: user.id });
  };
}

/** Sign in with the code that `mutate()` is given. A new phone gets `onNameRequired` instead. */
export function useSignIn(phone: string, onNameRequired: (code: string) => void) {
  const openSession = useOpenSession();

  return useApiMutation({
    mutationFn: async (code: string) => {
      try {
        await openSession({ phone, code });
      } catch (error) {
        if (!hasErrorCode(error, 'name_required')) {
          throw error;
        }
        onNameRequired(code);
      }
    },
  });
}

export function useRegistration() {
  return useApiMutation({ mutationFn: useOpenSession() });
}
