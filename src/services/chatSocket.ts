import type { Schemas } from './apiTypes';
import type { Message } from './chatService';
import type { AppSocket } from './socket';

import { ApiError } from '@/utils/apiError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type Acknowledge<Result> = (
  acknowledgement: ({ ok: true } & Result) | { ok: false; error: Schemas['Error'] }
) => void;

type MessageInput = {
  threadId: string;
  clientId: string;
  text: string;
  attachmentId: string | null;
};

export type ChatServerEvents = {
  'message:new': (message: Message) => void;
  'message:hidden': (data: { threadId: string; messageId: string }) => void;
  'threads:changed': () => void;
};

export type ChatClientEvents = {
  join: (threadId: string, acknowledge: Acknowledge<{ lastSequence: number }>) => void;
  leave: () => void;
  'message:send': (input: MessageInput, acknowledge: Acknowledge<{ message: Message }>) => void;
};

/** Resolve to the stored message. Repeating a call with the same `clientId` stores no duplicate. */
export async function sendMessage(socket: AppSocket, input: MessageInput): Promise<Message> {
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', input)
    .catch(({ message }: Error) => {
      throw new ApiError({ code: 'network_error', message });
    });
  if (!acknowledgement.ok) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.message;
}
