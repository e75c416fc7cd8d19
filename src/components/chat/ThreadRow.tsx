import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThreadAvatar } from './ThreadAvatar';

import { Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { ThreadSummary } from '@/services/chatService';
import { useSessionStore } from '@/stores/sessionStore';
import { formatBadgeCount } from '@/utils/badges';
import {
  formatLastActivity,
  getCounterpartRole,
  getRemovalNotice,
  getThreadTitle,
} from '@/utils/chat';

function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View
      role="img"
      aria-label={t('chat.unreadCount', { count })}
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

function usePreviewText({ lastMessage }: ThreadSummary): string {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.session?.userId);
  if (!lastMessage) {
    return t('chat.noMessages');
  }
  const content = lastMessage.text || t('chat.photo');
  const prefix = lastMessage.senderId === userId ? `${t('chat.you')}: ` : '';
  return getRemovalNotice(lastMessage) ?? prefix + content;
}

export function ThreadRow({ thread, onPress }: { thread: ThreadSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const previewText = usePreviewText(thread);
  const isLargeText = useIsLargeText();
  const role = t(`chat.roles.${getCounterpartRole(thread)}`);
  const isUnread = thread.unreadCount > 0;

  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-outlineVariant bg-surface p-3">
      {!isLargeText && <ThreadAvatar thread={thread} size={52} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="subtitle" numberOfLines={1} className="flex-1">
            {getThreadTitle(thread)}
          </Text>
          {thread.lastMessageAt && (
            <Text variant="caption" color={isUnread ? 'primary' : undefined}>
              {formatLastActivity(thread.lastMessageAt)}
            </Text>
          )}
        </View>
        <Text variant="caption" numberOfLines={1}>
          {thread.space ? `${role} · ${thread.space.title}` : role}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'bodyBold' : 'body'}
            color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={isLargeText ? 2 : 1}
            className="flex-1">
            {previewText}
          </Text>
          {isUnread && <UnreadBadge count={thread.unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}
