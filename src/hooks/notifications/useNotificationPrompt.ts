import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';

/** Ask for the notification permission whenever `isDue` becomes true, unless it is settled. */
export function useNotificationPrompt(isDue: boolean): void {
  const { notifications } = useAdapters();

  useEffect(() => {
    if (isDue) {
      void notifications.requestPermission();
    }
  }, [isDue, notifications]);
}
