import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/Adapters';
import { ListRow } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { formatGuardMessage } from '@/utils/passes';

export function SendToGuardRow({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();

  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t('parking.sendToGuard')}
      subtitle={t('parking.sendToGuardHint')}
      onPress={() => externalApps.shareText(formatGuardMessage(booking))}
    />
  );
}
