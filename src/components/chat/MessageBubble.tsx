import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bubble, useBubblePhotoFrame } from './Bubble';

import { Icon, Photo, Text, Touchable } from '@/components/common';
import type { ViewerPhoto } from '@/components/photos/ZoomablePhoto';
import type { Message } from '@/services/chatService';
import { useSessionStore } from '@/stores/sessionStore';
import { getRemovalNotice } from '@/utils/chat';
import { formatTime } from '@/utils/time';

type MessageBubbleProps = {
  message: Message;
  onPhotoPress: (photo: ViewerPhoto) => void;
  onOpenMenu: (message: Message) => void;
};

export function MessageBubble({ message, onPhotoPress, onOpenMenu }: MessageBubbleProps) {
  const { t } = useTranslation();
  const isOwn = useSessionStore((state) => state.session?.userId === message.senderId);
  const photoFrame = useBubblePhotoFrame();
  const { id, attachmentUrl } = message;
  const removalNotice = getRemovalNotice(message);

  if (removalNotice) {
    return (
      <View
        className={`max-w-[80%] flex-row items-center gap-1.5 rounded-card bg-surfaceVariant px-3 py-2.5 ${isOwn ? 'self-end' : 'self-start'}`}>
        <Icon name="eye-off-outline" size={16} color="onSurfaceVariant" scalesWithText />
        <Text variant="caption" className="shrink">
          {removalNotice}
        </Text>
      </View>
    );
  }

  const isFromOtherUser = !isOwn && message.senderId !== null;
  const openMenu = isFromOtherUser ? () => onOpenMenu(message) : undefined;
  const photo = attachmentUrl && (
    <Touchable
      aria-label={t('chat.openPhoto')}
      onLongPress={openMenu}
      onPress={() => onPhotoPress({ url: attachmentUrl, cacheKey: id })}>
      <Photo url={message.attachmentThumbnailUrl} cacheKey={`${id}-thumbnail`} {...photoFrame} />
    </Touchable>
  );
  return (
    <Bubble
      isOwn={isOwn}
      text={message.text}
      footer={formatTime(message.createdAt)}
      photo={photo}
      onOpenMenu={openMenu}
    />
  );
}
