import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConversationSkeleton, MissedMessagesAlert } from './HistoryStatus';
import { MessageInput } from './MessageInput';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';

import { EmptyView, QueryFallback } from '@/components/common';
import type { Conversation } from '@/hooks/chat/useConversation';
import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import type { Thread } from '@/services/chatService';
import { getCounterpartRole } from '@/utils/chat';

const BAR_PADDING = 10;

type ConversationViewProps = { thread: Thread; conversation: Conversation };

function History({ thread, conversation }: ConversationViewProps) {
  const { t } = useTranslation();
  const { query, messages, outbox } = conversation;

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<ConversationSkeleton />} />;
  }
  if (messages.length === 0 && outbox.messages.length === 0) {
    return (
      <EmptyView
        illustration="noChats"
        title={t('chat.noMessages')}
        message={
          thread.readOnlyReason ? undefined : t(`chat.prompts.${getCounterpartRole(thread)}`)
        }
      />
    );
  }
  return <MessageList conversation={conversation} />;
}

/** The history above the composer, or above the reason why the thread is read-only. */
export function ConversationView({ thread, conversation }: ConversationViewProps) {
  const paddingBottom = useBottomPadding(BAR_PADDING);
  const { query, hasGap, outbox } = conversation;

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The keyboard covers the home indicator's inset.
      keyboardVerticalOffset={BAR_PADDING - paddingBottom}
      style={{ flex: 1 }}>
      <View className="flex-1">
        <History thread={thread} conversation={conversation} />
      </View>
      {hasGap && query.data && query.isError && <MissedMessagesAlert onRetry={query.refetch} />}
      <View
        className="border-t border-outlineVariant bg-surface px-3"
        style={{ paddingTop: BAR_PADDING, paddingBottom }}>
        {thread.readOnlyReason ? (
          <ReadOnlyNotice reason={thread.readOnlyReason} counterpart={thread.counterpart} />
        ) : (
          <MessageInput threadId={thread.id} outbox={outbox} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
