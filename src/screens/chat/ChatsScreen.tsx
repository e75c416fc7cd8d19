import { useTranslation } from 'react-i18next';

import { SupportChatButton } from '@/components/chat/SupportChatButton';
import { ThreadRow } from '@/components/chat/ThreadRow';
import { EmptyView, PagedList, PageHeader, Screen } from '@/components/common';
import { useThreads } from '@/hooks/chat/useThreads';
import type { TabScreenProps } from '@/navigation/types';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>) {
  const { t } = useTranslation();
  const threadsQuery = useThreads();

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Chats')} trailing={<SupportChatButton />} />
      <PagedList
        query={threadsQuery}
        errorTitle={t('chat.loadFailed')}
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
          />
        )}
        emptyView={
          <EmptyView
            illustration="noChats"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
            action={{
              label: t('chat.findParking'),
              icon: 'search',
              onPress: () => navigation.navigate('Map'),
            }}
          />
        }
      />
    </Screen>
  );
}
