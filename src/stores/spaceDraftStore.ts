import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { useSessionStore } from './sessionStore';

import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';
import type { SpaceEdit } from '@/utils/spaceEditor/spaceEdit';
import type { StepName } from '@/utils/spaceEditor/steps';

/** A new space that has not been submitted. */
export type SpaceDraft = { idempotencyKey: string; step: StepName; values: SpaceFormValues };

type SpaceDraftState = {
  draft: SpaceDraft | null;
  /** The unsaved fields of existing spaces, by space ID. */
  edits: Record<string, SpaceEdit>;
  /** The author of input that outlasted their expired session. */
  expiredUserId: string | null;
};

const EMPTY_STATE: SpaceDraftState = { draft: null, edits: {}, expiredUserId: null };

export const useSpaceDraftStore = create<SpaceDraftState>()(
  persist(() => EMPTY_STATE, {
    ...createPersistOptions<SpaceDraftState>('spaceDraft'),
    version: 2,
    // Version 1 has no `edits`.
    migrate: (state) => ({ ...(state as SpaceDraftState), edits: {} }),
  })
);

export function saveSpaceDraft(draft: SpaceDraft): void {
  useSpaceDraftStore.setState({ draft });
}

export function discardSpaceDraft(): void {
  useSpaceDraftStore.setState({ draft: null });
}

export function getSpaceEdit(spaceId: string): SpaceEdit | undefined {
  return useSpaceDraftStore.getState().edits[spaceId];
}

export function saveSpaceEdit(spaceId: string, edit: SpaceEdit): void {
  useSpaceDraftStore.setState(({ edits }) => ({ edits: { ...edits, [spaceId]: edit } }));
}

export function discardSpaceEdit(spaceId: string): void {
  const edits = { ...useSpaceDraftStore.getState().edits };
  delete edits[spaceId];
  useSpaceDraftStore.setState({ edits });
}

export function useHasSpaceEdit(spaceId: string | undefined): boolean {
  return useSpaceDraftStore(({ edits }) => spaceId !== undefined && spaceId in edits);
}

/** Return the keys of the files that the draft and the edits refer to. */
export function getDraftFileKeys(): string[] {
  const { draft, edits } = useSpaceDraftStore.getState();
  return [draft, ...Object.values(edits)]
    .flatMap((input) => [...(input?.values.photos ?? []), ...(input?.values.documents ?? [])])
    .map(({ key }) => key);
}

// A token expires without the owner's doing, so their input waits for them to sign in again.
useSessionStore.subscribe(({ session, signOutReason }, { session: previousSession }) => {
  const { expiredUserId } = useSpaceDraftStore.getState();
  const isSignedOut = previousSession !== null && session === null;
  const isOtherUser =
    session !== null && expiredUserId !== null && expiredUserId !== session.userId;
  if (isSignedOut && signOutReason?.code === 'invalid_token') {
    useSpaceDraftStore.setState({ expiredUserId: previousSession.userId });
  } else if (isSignedOut || isOtherUser) {
    useSpaceDraftStore.setState(EMPTY_STATE);
  }
});
