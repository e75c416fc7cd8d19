import { create } from 'zustand';

import { subscribeToSignOut } from './sessionStore';

import type { Schemas } from '@/services/apiTypes';

type Message = Schemas['Message'];

type LiveMessageState = {
  messagesByThreadId: Record<string, Message[]>;
  hiddenMessageIds: string[];
};

/** What the socket delivered. In the query cache, a request in flight would overwrite it. */
export const useLiveMessageStore = create<LiveMessageState>(() => ({
  messagesByThreadId: {},
  hiddenMessageIds: [],
}));

export function addLiveMessage(message: Message): void {
  useLiveMessageStore.setState(({ messagesByThreadId }) => ({
    messagesByThreadId: {
      ...messagesByThreadId,
      [message.threadId]: [...(messagesByThreadId[message.threadId] ?? []), message],
    },
  }));
}

export function addHiddenMessageId(messageId: string): void {
  useLiveMessageStore.setState(({ hiddenMessageIds }) => ({
    hiddenMessageIds: [...hiddenMessageIds, messageId],
  }));
}

subscribeToSignOut(() => useLiveMessageStore.setState(useLiveMessageStore.getInitialState()));
