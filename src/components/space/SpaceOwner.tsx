import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatWithOwnerButton } from '@/components/chat/ChatWithOwnerButton';
import { Avatar, Rating, Text } from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { Space } from '@/services/spaceService';

export function SpaceOwner({ space }: { space: Space }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { owner } = space;
  const chatButton = <ChatWithOwnerButton spaceId={space.id} ownerId={owner.id} />;

  return (
    <View className="gap-3 border-y border-outlineVariant py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={owner.name} url={owner.avatarUrl} />
        <View className="flex-1">
          <Text variant="bodyBold">{t('space.owner', { name: owner.name })}</Text>
          {owner.ratingCount > 0 && <Rating average={owner.ratingAvg} count={owner.ratingCount} />}
        </View>
        {!isNarrowWindow && chatButton}
      </View>
      {isNarrowWindow && chatButton}
    </View>
  );
}
