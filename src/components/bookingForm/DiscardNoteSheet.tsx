import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/common';

/** Asks before the driver leaves the form with a note that was not sent. */
export function DiscardNoteSheet({ hasNote }: { hasNote: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasNote, ({ data: { action } }) => {
    // Only the created booking replaces the form.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  function leaveForm(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmationSheet
        isOpen
        title={t('bookingForm.discard.title')}
        message={t('bookingForm.discard.message')}
        confirmLabel={t('bookingForm.discard.confirm')}
        cancelLabel={t('bookingForm.discard.cancel')}
        onConfirm={() => leaveForm(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
