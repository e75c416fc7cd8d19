import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

type RevocationState = { tokens: string[] };

/** The tokens of sessions that have ended on this phone and that the server has yet to revoke. */
export const useRevocationStore = create<RevocationState>()(
  persist((): RevocationState => ({ tokens: [] }), createPersistOptions('revocations'))
);

export function queueRevocation(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removeRevocation(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({
    tokens: tokens.filter((queuedToken) => queuedToken !== token),
  }));
}
