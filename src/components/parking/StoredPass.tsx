import { useTranslation } from 'react-i18next';

import { PassActions } from './PassActions';

import { ParkingPass } from '@/components/bookings/ParkingPass';
import { TextCard } from '@/components/bookings/TextCard';
import { AppBar, Button, InlineAlert, Screen, ScreenScrollView } from '@/components/common';
import type { Pass } from '@/services/passService';

type StoredPassProps = {
  pass: Pass;
  /** Set when loading the booking has failed. */
  onRetry?: () => void;
};

/** The pass as it is stored on the phone, without the actions that need the server. */
export function StoredPass({ pass, onRetry }: StoredPassProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('bookings.pass.title')} />
      <ScreenScrollView>
        <ParkingPass booking={pass} />
        <PassActions booking={pass} />
        {onRetry && (
          <InlineAlert
            tone="warning"
            icon="cloud-offline"
            message={t('parking.savedCopy')}
            action={
              <Button label={t('common.retry')} variant="text" size="small" onPress={onRetry} />
            }
          />
        )}
        <TextCard title={t('bookings.rules')} text={pass.rules} />
      </ScreenScrollView>
    </Screen>
  );
}
