import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, InlineAlert } from '@/components/common';
import { useAreNotificationsBlocked } from '@/hooks/notifications/useAreNotificationsBlocked';

/** While notifications are blocked, says what the driver would miss and leads to Settings. */
export function NotificationsOffAlert({ subject }: { subject: 'answer' | 'reminders' }) {
  const { t } = useTranslation();
  if (!useAreNotificationsBlocked()) {
    return null;
  }

  return (
    <InlineAlert
      tone="warning"
      icon="notifications-off"
      message={t(`bookings.notificationsOff.${subject}`)}
      action={
        <Button
          label={t('bookings.notificationsOff.openSettings')}
          variant="text"
          size="small"
          onPress={() => void Linking.openSettings()}
        />
      }
    />
  );
}
