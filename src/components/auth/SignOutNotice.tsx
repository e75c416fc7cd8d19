import { InlineAlert } from '@/components/common';
import { KeptPassButtons } from '@/components/parking/KeptPassButtons';
import { useSessionStore } from '@/stores/sessionStore';
import { ApiError, getErrorMessage } from '@/utils/apiError';

/** Explains why the server ended the previous session. */
export function SignOutNotice() {
  const reason = useSessionStore((state) => state.signOutReason);
  if (!reason) {
    return null;
  }
  const error = new ApiError({ ...reason, message: 'The server ended the session.' });
  return (
    <>
      <InlineAlert tone="warning" message={getErrorMessage(error)} />
      <KeptPassButtons />
    </>
  );
}
