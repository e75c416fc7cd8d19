import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

type DiscardSheetProps = {
  hasChanges: boolean;
  texts: { title: string; message: string; confirm: string; cancel: string };
  /** Called when the user confirms, to erase input that is stored outside the screen. */
  onDiscard?: () => void;
};

/** Asks before the user leaves a form whose input was not sent. */
export function DiscardSheet({ hasChanges, texts, onDiscard }: DiscardSheetProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // Only the result of a successful submission replaces the form.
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
    onDiscard?.();
  }

  return (
    blockedAction && (
      <ConfirmationSheet
        isOpen
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        cancelLabel={texts.cancel}
        onConfirm={() => leaveForm(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
