import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { revokeSession } from '@/services/authService';
import { queueRevocation, removeRevocation, useRevocationStore } from '@/stores/revocationStore';
import { endSession, useSessionStore } from '@/stores/sessionStore';
import { isTransientError } from '@/utils/apiError';
import { MINUTE_MS } from '@/utils/time';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Return the function that ends the session at once, with or without a connection. */
export function useSignOut(): () => void {
  const token = useSessionStore((state) => state.session?.token);

  return () => {
    if (token) {
      queueRevocation(token);
      endSession();
    }
  };
}

async function attemptRevocation(token: string): Promise<void> {
  try {
    await revokeSession(token);
  } catch (error) {
    // A refusal means that the token is already invalid.
    if (isTransientError(error)) {
      return;
    }
  }
  removeRevocation(token);
}

/** Revoke each ended session as soon as the server answers, which also stops its pushes. */
export function useSessionRevocation(): void {
  const token = useRevocationStore((state) => state.tokens[0]);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) {
      return;
    }
    void attemptRevocation(token);
    const timer = setInterval(() => void attemptRevocation(token), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOnline]);
}
