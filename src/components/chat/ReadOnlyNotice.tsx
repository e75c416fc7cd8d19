import { useTranslation } from 'react-i18next';

import { SupportChatButton } from './SupportChatButton';

import { InlineAlert } from '@/components/common';
import { UnblockButton } from '@/components/safety/UnblockButton';
import type { Thread } from '@/services/chatService';

type ReadOnlyNoticeProps = {
  reason: NonNullable<Thread['readOnlyReason']>;
  counterpart: Thread['counterpart'];
};

/** Replaces the composer, with the way to go on: unblocking, or writing to support instead. */
export function ReadOnlyNotice({ reason, counterpart }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  const canUnblock = reason === 'blockedByMe' && counterpart !== null;

  return (
    <InlineAlert
      tone="neutral"
      icon="lock-closed"
      message={t(`chat.readOnly.${reason}`)}
      action={canUnblock ? <UnblockButton user={counterpart} /> : <SupportChatButton />}
    />
  );
}
