import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, Sheet, Text } from '@/components/common';
import { useRemoveSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { showToast } from '@/stores/toastStore';

function RemovalBlockedSheet({ spaceId, onClose }: { spaceId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCalendar() {
    onClose();
    navigation.navigate('OwnerRequests', { spaceId });
  }

  return (
    <Sheet isOpen title={t('owner.removal.blockedTitle')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('owner.errors.space_has_bookings')}</Text>
      <Button
        label={t('owner.requests.open')}
        variant="tonal"
        onPress={openCalendar}
        className="mt-2"
      />
    </Sheet>
  );
}

/** The remove button and its confirmation. A removal closes the current screen. */
export function SpaceRemoval({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoveSpace(space.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = space.confirmedBookingCount > 0;

  function closeSheet() {
    setIsConfirming(false);
    removal.reset();
  }

  function handleRemoved() {
    setIsConfirming(false);
    showToast({ message: t('owner.removal.done') });
    navigation.goBack();
  }

  return (
    <>
      <Button
        label={t('owner.removal.action')}
        offlineLabel={t('owner.removal.offline')}
        icon="trash-outline"
        variant="dangerText"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && isBlocked && <RemovalBlockedSheet spaceId={space.id} onClose={closeSheet} />}
      <ConfirmationSheet
        isOpen={isConfirming && !isBlocked}
        title={t('owner.removal.title')}
        message={t('owner.removal.message')}
        confirmLabel={t('owner.removal.confirm')}
        offlineLabel={t('owner.removal.offline')}
        isBusy={removal.isPending}
        refusal={removal.refusal}
        onConfirm={() => removal.mutate(undefined, { onSuccess: handleRemoved })}
        onClose={closeSheet}
      />
    </>
  );
}
