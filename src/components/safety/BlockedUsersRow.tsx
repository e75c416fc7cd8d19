import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { useBlocks } from '@/hooks/safety/useBlocks';

export function BlockedUsersRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { data, hasNextPage } = useBlocks();
  const loadedCount = data?.pages.flatMap((page) => page.results).length;

  return (
    <ListRow
      icon="ban-outline"
      title={t('safety.blockedUsers.title')}
      value={loadedCount ? `${loadedCount}${hasNextPage ? '+' : ''}` : undefined}
      onPress={onPress}
    />
  );
}
