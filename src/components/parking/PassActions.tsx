import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/Adapters';
import { Button, ListGroup, ListRow } from '@/components/common';
import type { BookingSummary } from '@/services/bookingService';
import { showToast } from '@/stores/toastStore';
import { formatGuardMessage } from '@/utils/passes';

type PassActionsProps = PropsWithChildren<{ booking: BookingSummary }>;

/** The actions that need no signal. `children` are buttons beside Directions. */
export function PassActions({ booking, children }: PassActionsProps) {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();

  function openDirections() {
    const { lat, lon } = booking.space;
    externalApps
      .openDirections({ lat, lon })
      .catch(() => showToast({ message: t('parking.noMapsApp') }));
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('parking.directions')}
          icon="navigate"
          variant="solid"
          onPress={openDirections}
          className="grow"
        />
        {children}
      </View>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('parking.sendToGuard')}
          subtitle={t('parking.sendToGuardHint')}
          onPress={() => externalApps.shareText(formatGuardMessage(booking))}
        />
      </ListGroup>
    </>
  );
}
