import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button, RetryAlert, Skeleton } from '@/components/common';
import type { MessageQuery } from '@/hooks/chat/useMessageHistory';

export function ConversationSkeleton() {
  return (
    <View className="flex-1 justify-end gap-2 p-4">
      <Skeleton className="h-16 w-3/5 self-end" />
      <Skeleton className="h-20 w-2/3" />
      <Skeleton className="h-12 w-2/5 self-end" />
      <Skeleton className="h-12 w-1/2" />
    </View>
  );
}

/** Has one height in every state, so that loading does not move the messages below it. */
export function OlderMessagesHeader({ query }: { query: MessageQuery }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-12 items-center justify-center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator size={20} aria-label={t('common.loading')} />
      ) : (
        <Button
          label={t('chat.showEarlier')}
          variant="text"
          size="small"
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

export function MissedMessagesAlert({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="px-4 pb-2">
      <RetryAlert tone="warning" message={t('chat.missedMessages')} onRetry={onRetry} />
    </View>
  );
}
