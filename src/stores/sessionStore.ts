import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

type Session = { token: string; userId: string };

/** The server's error that ended the session. */
export type SignOutReason = { code: string; details: Record<string, unknown> };

type SessionState = { session: Session | null; signOutReason: SignOutReason | null };

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ session: null, signOutReason: null }),
    createPersistOptions('session')
  )
);

export function startSession(session: Session): void {
  useSessionStore.setState({ session, signOutReason: null });
}

export function endSession(signOutReason: SignOutReason | null = null): void {
  useSessionStore.setState({ session: null, signOutReason });
}

/** Call `listener` whenever a session ends. Everything that holds a user's data erases it here. */
export function subscribeToSignOut(listener: (reason: SignOutReason | null) => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session) {
      listener(state.signOutReason);
    }
  });
}
