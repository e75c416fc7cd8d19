import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useUnblockUser } from '@/hooks/safety/useBlocks';
import type { Schemas } from '@/services/apiTypes';

export function UnblockButton({ user }: { user: Schemas['PublicUser'] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unblock = useUnblockUser();

  return (
    <Button
      label={t('safety.unblock')}
      accessibilityLabel={t('safety.unblockUser', { name: user.name })}
      variant="tonal"
      size="small"
      isDisabled={!isOnline}
      isBusy={unblock.isPending}
      onPress={() => unblock.mutate(user.id)}
    />
  );
}
