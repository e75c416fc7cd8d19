import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bubble, useBubblePhotoFrame } from './Bubble';

import { Button, Text } from '@/components/common';
import { UploadPreview } from '@/components/uploads';
import type { Outbox } from '@/hooks/chat/useOutbox';
import { type OutgoingMessage, removeOutgoingMessage } from '@/stores/outboxStore';
import { getErrorMessage, hasErrorCode } from '@/utils/apiError';

function SendError({ error }: { error: unknown }) {
  const { t } = useTranslation();

  return (
    <Text role="alert" variant="label" color="error" className="text-right">
      {hasErrorCode(error, 'rate_limited')
        ? t('chat.rateLimited', { seconds: error.details.retryAfterSeconds })
        : getErrorMessage(error)}
    </Text>
  );
}

/** A message that the server has not confirmed: in flight, or failed with the choice to retry. */
export function OutgoingBubble({ message, outbox }: { message: OutgoingMessage; outbox: Outbox }) {
  const { t } = useTranslation();
  const photoFrame = useBubblePhotoFrame();
  const { isPending, error } = outbox.attemptsByClientId[message.clientId] ?? {};

  return (
    <View className="gap-1">
      <Bubble
        isOwn
        text={message.text}
        footer={t(isPending ? 'chat.sending' : 'chat.notSent')}
        photo={message.photo && <UploadPreview file={message.photo} {...photoFrame} />}
      />
      {error ? <SendError error={error} /> : null}
      {!isPending && (
        <View className="flex-row flex-wrap justify-end gap-1">
          <Button
            label={t('chat.discard')}
            variant="dangerText"
            size="small"
            onPress={() => removeOutgoingMessage(message.clientId)}
          />
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="tonal"
            size="small"
            isDisabled={!outbox.isConnected}
            onPress={() => void outbox.retry(message)}
          />
        </View>
      )}
    </View>
  );
}
