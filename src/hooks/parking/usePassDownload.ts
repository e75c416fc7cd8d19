import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { fetchPasses } from '@/services/passService';
import { savePasses } from '@/stores/passStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Every change to a booking invalidates the lists, and with them this query. */
export const PASSES_KEY = [...bookingKeys.lists, 'passes'];

/** Keeps the stored passes equal to the server's. Call this once for the session. */
export function usePassDownload(): void {
  // The caller outlives the session by the length of a screen transition.
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { data: passes, dataUpdatedAt } = useQuery({
    queryKey: PASSES_KEY,
    queryFn: ({ signal }) => fetchPasses(signal),
    enabled: isSignedIn,
  });

  // Saving an unchanged response too retries the photos that failed to download.
  useEffect(() => {
    if (passes) {
      savePasses(passes);
    }
  }, [passes, dataUpdatedAt]);
}
