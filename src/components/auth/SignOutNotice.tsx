import { InlineAlert } from '@/components/common';
import { KeptPassButtons } from '@/components/parking/KeptPassButtons';
import type { SignOutReason } from '@/stores/sessionStore';
import { ApiError, getErrorMessage } from '@/utils/apiError';

/** Explains why the server ended the previous session. */
export function SignOutNotice({ reason }: { reason: SignOutReason }) {
  const error = new ApiError({ ...reason, message: 'The server ended the session.' });
  return (
    <>
      <InlineAlert isSelectable tone="warning" message={getErrorMessage(error)} />
      <KeptPassButtons />
    </>
  );
}
