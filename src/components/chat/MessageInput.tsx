import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AttachPhotoButton } from './AttachPhotoButton';

import { FieldError, Icon, InlineAlert, ListGroup, Touchable } from '@/components/common';
import { PickerAlerts, UploadRow } from '@/components/uploads';
import type { Outbox } from '@/hooks/chat/useOutbox';
import { useInputAppearance } from '@/hooks/common/useInputAppearance';
import { useTemporaryUploads } from '@/hooks/uploads/useUploads';
import { setDraft, useOutboxStore } from '@/stores/outboxStore';
import { useTheme } from '@/theme/theme';
import { MAX_MESSAGE_LENGTH } from '@/utils/chat';

function SendButton({ isEnabled, onPress }: { isEnabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('chat.send')}
      disabled={!isEnabled}
      onPress={onPress}
      className="size-11 items-center justify-center rounded-full"
      style={{ backgroundColor: isEnabled ? colors.primary : colors.surfaceVariant }}>
      <Icon name="arrow-up" color={isEnabled ? 'onPrimary' : 'onSurfaceVariant'} />
    </Touchable>
  );
}

export function MessageInput({ threadId, outbox }: { threadId: string; outbox: Outbox }) {
  const { t } = useTranslation();
  const appearance = useInputAppearance();
  const draft = useOutboxStore((state) => state.draftsByThreadId[threadId] ?? '');
  const uploads = useTemporaryUploads({ purpose: 'attachment', limit: 1 });
  const [upload] = uploads.items;
  const text = draft.trim();
  const excessLength = [...text].length - MAX_MESSAGE_LENGTH;
  const isValid = (text !== '' || upload !== undefined) && excessLength <= 0;

  function sendDraft() {
    outbox.send({ text, photo: upload?.file ?? null });
    setDraft(threadId, '');
    uploads.clear();
  }

  return (
    <View className="gap-2">
      {!outbox.isConnected && (
        <InlineAlert tone="neutral" icon="cloud-offline-outline" message={t('chat.disconnected')} />
      )}
      <PickerAlerts uploads={uploads} />
      {upload && (
        <ListGroup>
          <UploadRow item={upload} />
        </ListGroup>
      )}
      {excessLength > 0 && <FieldError message={t('chat.tooLong', { count: excessLength })} />}
      <View className="flex-row items-end gap-2">
        <AttachPhotoButton uploads={uploads} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={(value) => setDraft(threadId, value)}
          {...appearance}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-surfaceVariant px-4 py-3"
        />
        <SendButton
          isEnabled={isValid && uploads.isComplete && outbox.isConnected}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
