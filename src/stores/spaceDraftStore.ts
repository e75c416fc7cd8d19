import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut } from './sessionStore';

import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';
import type { StepName } from '@/utils/spaceEditor/steps';

/** A new space that has not been submitted. */
export type SpaceDraft = { idempotencyKey: string; step: StepName; values: SpaceFormValues };

type SpaceDraftState = { draft: SpaceDraft | null };

export const useSpaceDraftStore = create<SpaceDraftState>()(
  persist((): SpaceDraftState => ({ draft: null }), createPersistOptions('spaceDraft'))
);

export function saveSpaceDraft(draft: SpaceDraft): void {
  useSpaceDraftStore.setState({ draft });
}

export function discardSpaceDraft(): void {
  useSpaceDraftStore.setState({ draft: null });
}

export function getDraftFileKeys(): string[] {
  const values = useSpaceDraftStore.getState().draft?.values;
  return values ? [...values.photos, ...values.documents].map(({ key }) => key) : [];
}

subscribeToSignOut(discardSpaceDraft);
