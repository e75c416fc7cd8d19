import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePassPhotoSync } from './usePassPhotos';
import { useReminderSync } from './useReminderSync';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { eraseExpiredPasses, usePassStore } from '@/stores/passStore';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** Call this once, above the navigator: a suspended driver has a pass and no session. */
export function usePassLifecycle(): void {
  const queryClient = useQueryClient();
  usePassPhotoSync();
  useReminderSync();

  useEffect(() => {
    eraseExpiredPasses();
    const timer = setInterval(eraseExpiredPasses, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // Without a signal, a booking cached before the change would be shown instead of its pass.
  useEffect(
    () =>
      usePassStore.subscribe(() =>
        queryClient.removeQueries({ queryKey: [...bookingKeys.all, 'detail'], type: 'inactive' })
      ),
    [queryClient]
  );
}
