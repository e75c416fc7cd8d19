import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useOpenThread } from '@/hooks/chat/useOpenThread';
import { useSessionStore } from '@/stores/sessionStore';

/** Renders nothing on the user's own space. */
export function ChatWithOwnerButton({ spaceId, ownerId }: { spaceId: string; ownerId: string }) {
  const { t } = useTranslation();
  const isOwnSpace = useSessionStore((state) => state.session?.userId === ownerId);
  const { open, isPending } = useOpenThread({ spaceId });

  return isOwnSpace ? null : (
    <Button
      label={t('chat.open.short')}
      accessibilityLabel={t('chat.open.owner')}
      icon="chatbubble-outline"
      variant="tonal"
      size="small"
      isBusy={isPending}
      onPress={open}
    />
  );
}
