import { BookingStrip } from '@/components/chat/BookingStrip';
import { ConversationView } from '@/components/chat/ConversationView';
import { ConversationSkeleton } from '@/components/chat/HistoryStatus';
import { ThreadHeader } from '@/components/chat/ThreadHeader';
import { QueryFallback, Screen } from '@/components/common';
import { useConversation } from '@/hooks/chat/useConversation';
import { useThread } from '@/hooks/chat/useThreads';
import type { ScreenProps } from '@/navigation/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { threadId } = route.params;
  const threadQuery = useThread(threadId);
  const conversation = useConversation(threadId);
  const thread = threadQuery.data;

  return (
    <Screen isEdgeToEdge>
      <ThreadHeader thread={thread} />
      {thread ? (
        <>
          <BookingStrip thread={thread} />
          <ConversationView thread={thread} conversation={conversation} />
        </>
      ) : (
        <QueryFallback query={threadQuery} skeleton={<ConversationSkeleton />} />
      )}
    </Screen>
  );
}
