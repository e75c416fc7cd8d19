import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { subscribeToSignOut } from '@/stores/sessionStore';
import { getDraftFileKeys } from '@/stores/spaceDraftStore';

/** At startup, sign-in and sign-out, deletes the copies of picked files outside the draft. */
export function useStoredFileCleanup(): void {
  const { files: adapter } = useAdapters();

  useEffect(() => {
    const deleteUnusedFiles = () => void adapter.deleteStoredFilesExcept(getDraftFileKeys());
    deleteUnusedFiles();
    return subscribeToSignOut(deleteUnusedFiles);
  }, [adapter]);
}
