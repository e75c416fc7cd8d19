import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { useSessionStore } from './sessionStore';

import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';
import type { StepName } from '@/utils/spaceEditor/steps';

/** A new space that has not been submitted. */
export type SpaceDraft = { idempotencyKey: string; step: StepName; values: SpaceFormValues };

type SpaceDraftState = {
  draft: SpaceDraft | null;
  /** The author of a draft that outlasted their expired session. */
  expiredUserId: string | null;
};

export const useSpaceDraftStore = create<SpaceDraftState>()(
  persist(
    (): SpaceDraftState => ({ draft: null, expiredUserId: null }),
    createPersistOptions('spaceDraft')
  )
);

export function saveSpaceDraft(draft: SpaceDraft): void {
  useSpaceDraftStore.setState({ draft });
}

export function discardSpaceDraft(): void {
  useSpaceDraftStore.setState({ draft: null, expiredUserId: null });
}

export function getDraftFileKeys(): string[] {
  const values = useSpaceDraftStore.getState().draft?.values;
  return values ? [...values.photos, ...values.documents].map(({ key }) => key) : [];
}

// A token expires without the owner's doing, so their draft waits for them to sign in again.
useSessionStore.subscribe(({ session, signOutReason }, { session: previousSession }) => {
  const { expiredUserId } = useSpaceDraftStore.getState();
  const isSignedOut = previousSession !== null && session === null;
  const isOtherUser =
    session !== null && expiredUserId !== null && expiredUserId !== session.userId;
  if (isSignedOut && signOutReason?.code === 'invalid_token') {
    useSpaceDraftStore.setState({ expiredUserId: previousSession.userId });
  } else if (isSignedOut || isOtherUser) {
    discardSpaceDraft();
  }
});
