import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useOpenThread } from '@/hooks/chat/useOpenThread';

export function SupportChatButton() {
  const { t } = useTranslation();
  const { open, isPending } = useOpenThread('support');

  return (
    <Button
      label={t('chat.open.help')}
      icon="help-buoy-outline"
      variant="tonal"
      size="small"
      isBusy={isPending}
      onPress={open}
    />
  );
}
