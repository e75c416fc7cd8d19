import { useApiMutation } from '@/hooks/common/useApiMutation';
import { revokeSession } from '@/services/authService';
import { endSession } from '@/stores/sessionStore';

/** The session ends only once the server has revoked it, so that its pushes stop too. */
export function useSignOut() {
  return useApiMutation({ mutationFn: revokeSession, onSuccess: () => endSession() });
}
