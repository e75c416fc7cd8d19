import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/Adapters';
import { usePassStore } from '@/stores/passStore';
import { useSessionStore } from '@/stores/sessionStore';
import { getNow } from '@/utils/clock';
import { listReminders } from '@/utils/reminders';
import { createSerialQueue } from '@/utils/serialQueue';

const enqueueTask = createSerialQueue();

function listCurrentReminders() {
  const isSignedIn = useSessionStore.getState().session !== null;
  return isSignedIn ? listReminders(usePassStore.getState().passes, getNow()) : [];
}

/** Keeps the scheduled reminders equal to those of the stored passes, in the app's language. */
export function useReminderSync(): void {
  const { notifications } = useAdapters();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    const enqueueSync = () =>
      enqueueTask(() => notifications.replaceReminders(listCurrentReminders()));
    enqueueSync();
    const unsubscribeFromPasses = usePassStore.subscribe(enqueueSync);
    // The app regains focus after the permission prompt, and after reminders have fired.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && enqueueSync());
    return () => {
      unsubscribeFromPasses();
      unsubscribeFromFocus();
    };
  }, [notifications, language]);
}
