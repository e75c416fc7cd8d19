import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { OlderMessagesHeader } from './HistoryStatus';
import { MessageBubble } from './MessageBubble';
import { OutgoingBubble } from './OutgoingBubble';

import { Text } from '@/components/common';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { ViewerPhoto } from '@/components/photos/ZoomablePhoto';
import { MessageMenu } from '@/components/safety/MessageMenu';
import type { Conversation } from '@/hooks/chat/useConversation';
import type { Message } from '@/services/chatService';
import type { OutgoingMessage } from '@/stores/outboxStore';
import { formatMessageDay } from '@/utils/chat';
import { getZonedTime } from '@/utils/time';

type Row = Message | OutgoingMessage;

const CHAT_SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  // The list must keep up with the keyboard, which resizes it on every frame.
  animateAutoScrollToBottom: false,
};

function getRowKey(row: Row): string {
  return 'id' in row ? row.id : row.clientId;
}

function getRowType(row: Row): string {
  if (!('id' in row)) {
    return 'outgoing';
  }
  return row.attachmentUrl ? 'photo' : 'text';
}

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { query, messages, outbox } = conversation;
  const listRef = useRef<FlashListRef<Row>>(null);
  const [viewedPhoto, setViewedPhoto] = useState<ViewerPhoto | null>(null);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const rows = useMemo(() => [...messages, ...outbox.messages], [messages, outbox.messages]);
  const lastOutgoingId = outbox.messages.at(-1)?.clientId;

  useEffect(() => {
    if (lastOutgoingId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [lastOutgoingId]);

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<Row>) {
    const previousRow = rows[index - 1];
    const startsDay = previousRow
      ? !getZonedTime(row.createdAt).isSame(previousRow.createdAt, 'day')
      : !query.hasNextPage;

    return (
      <View className="px-4 pb-2">
        {startsDay && (
          <Text variant="micro" color="onSurfaceVariant" className="py-3 text-center">
            {formatMessageDay(row.createdAt)}
          </Text>
        )}
        {'id' in row ? (
          <MessageBubble message={row} onPhotoPress={setViewedPhoto} onOpenMenu={setMenuMessage} />
        ) : (
          <OutgoingBubble message={row} outbox={outbox} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOR}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={query.hasNextPage ? <OlderMessagesHeader query={query} /> : null}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {viewedPhoto && <PhotoViewer photos={[viewedPhoto]} onClose={() => setViewedPhoto(null)} />}
      <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />
    </>
  );
}
