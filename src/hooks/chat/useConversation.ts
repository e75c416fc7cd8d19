import { useMessageHistory } from './useMessageHistory';
import { useOutbox } from './useOutbox';
import { useReadMark } from './useReadMark';
import { useThreadPresence } from './useThreadPresence';

export type Conversation = ReturnType<typeof useConversation>;

/** The messages of the thread on screen, and the means to send more. */
export function useConversation(threadId: string) {
  const { isPresent, serverSequence } = useThreadPresence(threadId);
  const history = useMessageHistory(threadId, serverSequence);
  const outbox = useOutbox(threadId, history.messages);
  useReadMark(threadId, isPresent ? history.messages.at(-1) : undefined);

  return { ...history, outbox };
}
