import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';

import { chatKeys } from './chatKeys';
import { useConnectedSocket } from './useConnectedSocket';

import type { Message } from '@/services/chatService';
import { sendMessage } from '@/services/chatSocket';
import { addLiveMessage } from '@/stores/liveMessageStore';
import {
  addOutgoingMessage,
  type OutgoingMessage,
  removeOutgoingMessage,
  useOutboxStore,
} from '@/stores/outboxStore';
import { hasErrorCode } from '@/utils/apiError';
import { getNow } from '@/utils/clock';
import { playErrorHaptic } from '@/utils/haptics';

type MessageContent = Pick<OutgoingMessage, 'text' | 'photo'>;

type SendAttempt = { isPending: boolean; error?: unknown };

export type Outbox = ReturnType<typeof useOutbox>;

/** The thread's outgoing messages. One leaves the outbox when it appears in `confirmedMessages`. */
function useOutgoingMessages(threadId: string, confirmedMessages: Message[]): OutgoingMessage[] {
  const storedMessages = useOutboxStore((state) => state.messages);
  const confirmedIds = useMemo(
    () => new Set(confirmedMessages.map(({ clientId }) => clientId)),
    [confirmedMessages]
  );

  useEffect(() => {
    storedMessages
      .filter(({ clientId }) => confirmedIds.has(clientId))
      .forEach(({ clientId }) => removeOutgoingMessage(clientId));
  }, [storedMessages, confirmedIds]);

  return useMemo(
    () =>
      storedMessages.filter(
        (message) => message.threadId === threadId && !confirmedIds.has(message.clientId)
      ),
    [storedMessages, threadId, confirmedIds]
  );
}

export function useOutbox(threadId: string, confirmedMessages: Message[]) {
  const queryClient = useQueryClient();
  const socket = useConnectedSocket();
  const messages = useOutgoingMessages(threadId, confirmedMessages);
  const [attemptsByClientId, setAttempts] = useState<Record<string, SendAttempt>>({});

  async function transmit({ clientId, text, photo }: OutgoingMessage) {
    if (!socket) {
      return;
    }
    setAttempts((attempts) => ({ ...attempts, [clientId]: { isPending: true } }));
    try {
      const attachmentId = photo?.uploadId ?? null;
      addLiveMessage(await sendMessage(socket, { threadId, clientId, text, attachmentId }));
      removeOutgoingMessage(clientId);
    } catch (error) {
      playErrorHaptic();
      setAttempts((attempts) => ({ ...attempts, [clientId]: { isPending: false, error } }));
      if (hasErrorCode(error, 'thread_read_only')) {
        void queryClient.invalidateQueries({ queryKey: chatKeys.detail(threadId) });
      }
    }
  }

  function send(content: MessageContent) {
    const message = { ...content, threadId, clientId: randomUUID(), createdAt: getNow() };
    addOutgoingMessage(message);
    void transmit(message);
  }

  return { messages, attemptsByClientId, isConnected: socket !== null, send, retry: transmit };
}
