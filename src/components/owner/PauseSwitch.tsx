import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RemainingBookings } from './RemainingBookings';

import { Button, Sheet, Switch, Text } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useBookingConflicts } from '@/hooks/spaceEditor/useBookingConflicts';
import { useSetSpacePaused } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';
import { showToast } from '@/stores/toastStore';
import { getErrorMessage, isTransientError } from '@/utils/apiError';

type PauseConflictsProps = { spaceId: string; onBookingPress: (bookingId: string) => void };

function PauseConflicts({ spaceId, onBookingPress }: PauseConflictsProps) {
  const query = useBookingConflicts(spaceId);
  return <RemainingBookings query={query} onBookingPress={onBookingPress} />;
}

function showRefusal(error: Error): void {
  if (!isTransientError(error)) {
    showToast({ message: getErrorMessage(error) });
  }
}

/** Resumes a published space at once, and pauses it after showing the bookings that remain. */
export function PauseSwitch({ space }: { space: OwnedSpaceSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mutation = useSetSpacePaused(space.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPaused = mutation.isPending ? mutation.variables : space.status === 'paused';

  function setPaused(value: boolean) {
    setIsConfirming(false);
    mutation.mutate(value, { onError: showRefusal });
  }

  function openBooking(bookingId: string) {
    setIsConfirming(false);
    navigation.navigate('BookingDetail', { bookingId });
  }

  return (
    <>
      <Switch
        label={t('owner.pause.switch', { title: space.title })}
        value={!isPaused}
        isDisabled={!isOnline || mutation.isPending}
        onChange={(isListed) => (isListed ? setPaused(false) : setIsConfirming(true))}
      />
      <Sheet
        isOpen={isConfirming}
        title={t('owner.pause.title')}
        footer={
          <Button
            label={t('owner.pause.confirm')}
            offlineLabel={t('common.connectToContinue')}
            icon="pause"
            variant="solid"
            onPress={() => setPaused(true)}
          />
        }
        onClose={() => setIsConfirming(false)}>
        <Text color="onSurfaceVariant">{t('owner.pause.message', { title: space.title })}</Text>
        <PauseConflicts spaceId={space.id} onBookingPress={openBooking} />
      </Sheet>
    </>
  );
}
