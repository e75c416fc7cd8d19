import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useUnblockUser } from '@/hooks/safety/useBlocks';
import type { Schemas } from '@/services/apiTypes';

export function UnblockButton({ user }: { user: Schemas['PublicUser'] }) {
  const { t } = useTranslation();
  const unblock = useUnblockUser();

  return (
    <Button
      label={t('safety.unblock')}
      accessibilityLabel={t('safety.unblockUser', { name: user.name })}
      variant="tonal"
      size="small"
      isBusy={unblock.isPending}
      onPress={() => unblock.mutate(user.id)}
    />
  );
}
