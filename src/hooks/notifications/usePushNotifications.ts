import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPrompt } from './useNotificationPrompt';
import { usePushTokenRegistration } from './usePushTokenRegistration';

import { useAdapters } from '@/adapters/Adapters';
import { useServerLanguageSync } from '@/hooks/profile/useProfile';
import { subscribeToSignOut } from '@/stores/sessionStore';

// On these screens the user waits for another person, so the permission's purpose is evident.
const PROMPT_ROUTE_NAMES = ['OwnedSpace', 'Thread'];

/** Call this once, in a screen of the root stack that stays mounted for the whole session. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const isPromptDue = useNavigationState((state) =>
    state.routes.some((route) => PROMPT_ROUTE_NAMES.includes(route.name))
  );

  useEffect(() => {
    void notifications.saveChannels({
      updates: t('notifications.channels.updates'),
      reminders: t('notifications.channels.reminders'),
    });
  }, [notifications, t]);

  usePushTokenRegistration();
  // The server writes pushes in the saved language.
  useServerLanguageSync();
  useNotificationPrompt(isPromptDue);

  useEffect(() => subscribeToSignOut(() => void notifications.dismissAll()), [notifications]);
}
