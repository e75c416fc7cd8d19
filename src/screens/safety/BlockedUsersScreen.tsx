import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppBar, Avatar, Card, EmptyView, PagedList, Screen, Text } from '@/components/common';
import { UnblockButton } from '@/components/safety/UnblockButton';
import { useBlocks } from '@/hooks/safety/useBlocks';
import type { Block } from '@/services/safetyService';
import { formatDate } from '@/utils/time';

function BlockCard({ block: { user, createdAt } }: { block: Block }) {
  const { t } = useTranslation();

  return (
    <Card padding="compact" className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
      <View className="shrink grow basis-36 flex-row items-center gap-3">
        <Avatar name={user.name} url={user.avatarUrl} />
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="caption">
            {t('safety.blockedUsers.since', { date: formatDate(createdAt) })}
          </Text>
        </View>
      </View>
      {/* The key keeps a pending request from passing to the next user of a recycled row. */}
      <UnblockButton key={user.id} user={user} />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocksQuery = useBlocks();

  return (
    <Screen>
      <AppBar title={t('safety.blockedUsers.title')} />
      <PagedList
        query={blocksQuery}
        renderItem={({ item }) => <BlockCard block={item} />}
        emptyView={
          <EmptyView
            illustration="noChats"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
