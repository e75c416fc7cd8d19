import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut, useSessionStore } from './sessionStore';

import type { Pass } from '@/services/passService';
import { getNow } from '@/utils/clock';
import { getChainId, hasAccessEnded, listStartedPasses } from '@/utils/passes';

type PassState = { passes: Pass[] };

/** The driver's passes, earliest first. No other storage holds an access instruction. */
export const usePassStore = create<PassState>()(
  persist((): PassState => ({ passes: [] }), createPersistOptions('passes'))
);

/** The URIs of the downloaded photos of those passes, by photo ID. */
export const usePassPhotoStore = create<Record<string, string>>(() => ({}));

export function savePasses(passes: Pass[]): void {
  usePassStore.setState({ passes: passes.filter((pass) => !hasAccessEnded(pass, getNow())) });
}

function erasePasses(shouldErase: (pass: Pass) => boolean): void {
  const { passes } = usePassStore.getState();
  // A write before the store has loaded would replace the stored passes with none.
  if (passes.some(shouldErase)) {
    savePasses(passes.filter((pass) => !shouldErase(pass)));
  }
}

export function eraseExpiredPasses(): void {
  erasePasses((pass) => hasAccessEnded(pass, getNow()));
}

/** Erase the pass of `bookingId` and those of its extensions. */
export function eraseBookingPasses(bookingId: string): void {
  erasePasses((pass) => pass.id === bookingId || getChainId(pass) === bookingId);
}

subscribeToSignOut((reason) => {
  const isSuspended = reason?.code === 'account_suspended';
  savePasses(isSuspended ? listStartedPasses(usePassStore.getState().passes, getNow()) : []);
});

// The pass that a suspended driver kept must not reach the next account on this phone.
useSessionStore.subscribe(({ session }) => {
  erasePasses((pass) => session !== null && pass.driverId !== session.userId);
});
