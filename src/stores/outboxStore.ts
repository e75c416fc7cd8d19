import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut } from './sessionStore';

import type { UploadFile } from '@/utils/uploadFile';

export type OutgoingMessage = {
  clientId: string;
  threadId: string;
  text: string;
  photo: UploadFile | null;
  createdAt: number;
};

type OutboxState = {
  draftsByThreadId: Record<string, string>;
  /** The messages that the server has not confirmed, oldest first. */
  messages: OutgoingMessage[];
};

/** Everything that the user typed and the server does not have yet. It outlasts a restart. */
export const useOutboxStore = create<OutboxState>()(
  persist(
    (): OutboxState => ({ draftsByThreadId: {}, messages: [] }),
    createPersistOptions('outbox')
  )
);

export function setDraft(threadId: string, text: string): void {
  useOutboxStore.setState(({ draftsByThreadId }) => {
    const drafts = Object.entries({ ...draftsByThreadId, [threadId]: text });
    return { draftsByThreadId: Object.fromEntries(drafts.filter(([, draft]) => draft !== '')) };
  });
}

export function addOutgoingMessage(message: OutgoingMessage): void {
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function removeOutgoingMessage(clientId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}

subscribeToSignOut(() => useOutboxStore.setState(useOutboxStore.getInitialState()));
