import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useRemoveSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import { showToast } from '@/stores/toastStore';

/** The remove button and its confirmation. A removal closes the current screen. */
export function SpaceRemoval({ spaceId }: { spaceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removal = useRemoveSpace(spaceId);
  const [isConfirming, setIsConfirming] = useState(false);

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
        label={t(isOnline ? 'owner.removal.action' : 'owner.removal.offline')}
        icon="trash-outline"
        variant="dangerText"
        size="small"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('owner.removal.title')}
        message={t('owner.removal.message')}
        confirmLabel={t('owner.removal.confirm')}
        isBusy={removal.isPending}
        refusal={removal.refusal}
        onConfirm={() => removal.mutate(undefined, { onSuccess: handleRemoved })}
        onClose={closeSheet}
      />
    </>
  );
}
