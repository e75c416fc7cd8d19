import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { subscribeToSignOut } from '@/stores/sessionStore';
import { getDraftFileKeys } from '@/stores/spaceDraftStore';

/** Deletes copies of picked files: at startup those outside the draft, at sign-out all of them. */
export function useStoredFileCleanup(): void {
  const { files: adapter } = useAdapters();

  useEffect(() => {
    void adapter.deleteStoredFilesExcept(getDraftFileKeys());
    return subscribeToSignOut(() => void adapter.deleteStoredFilesExcept([]));
  }, [adapter]);
}
