import { storeOwnedSpace } from './useOwnedSpaces';
import { AS_USER_INPUT, type SpaceForm } from './useSpaceForm';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import type { Listing, OwnedSpace } from '@/services/ownedSpaceService';
import { hasErrorCode } from '@/utils/apiError';
import { playSuccessHaptic } from '@/utils/haptics';

type SubmitOptions = {
  form: SpaceForm;
  sendListing: (listing: Listing) => Promise<OwnedSpace>;
  onSubmitted: () => void;
};

/** The server deletes uploads that stay unattached. A file without `uploadId` is sent again. */
function forgetUploadIds(form: SpaceForm, missingIds: (string | null)[]): void {
  for (const name of ['photos', 'documents'] as const) {
    const files = form
      .getValues(name)
      .map((file) => (missingIds.includes(file.uploadId) ? { ...file, uploadId: null } : file));
    form.setValue(name, files, AS_USER_INPUT);
  }
}

export function useSubmitListing({ form, sendListing, onSubmitted }: SubmitOptions) {
  return useApiMutation({
    mutationFn: sendListing,
    onSuccess: (space) => {
      playSuccessHaptic();
      onSubmitted();
      void storeOwnedSpace(space);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'upload_not_found')) {
        forgetUploadIds(form, error.details.uploadIds as string[]);
      }
    },
  });
}
