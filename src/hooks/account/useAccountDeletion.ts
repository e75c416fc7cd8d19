import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { deleteAccount, fetchDeletionPreview } from '@/services/accountService';
import { verifyCode } from '@/services/authService';
import { endSession } from '@/stores/sessionStore';

export function useDeletionPreview() {
  return useQuery({
    // Any change to a booking can block or permit the deletion.
    queryKey: [...bookingKeys.lists, 'deletionPreview'],
    queryFn: ({ signal }) => fetchDeletionPreview(signal),
    gcTime: 0,
  });
}

/** Delete the account with the SMS code that `mutate()` is given, and end the session. */
export function useDeleteAccount(phone: string) {
  // A code works once, so a retry after a failed DELETE needs the token that the code produced.
  const verification = useRef<{ code: string; token: string }>(null);

  return useApiMutation({
    mutationFn: async (code: string) => {
      if (verification.current?.code !== code) {
        const { token } = await verifyCode({ phone, code, purpose: 'deleteAccount' });
        verification.current = { code, token };
      }
      await deleteAccount(verification.current.token);
    },
    onSuccess: () => endSession({ code: 'account_deleted', details: {} }),
  });
}
