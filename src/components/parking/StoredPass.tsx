import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectionsButton } from './DirectionsButton';
import { ParkingPass } from './ParkingPass';
import { SendToGuardRow } from './SendToGuardRow';

import { TextCard } from '@/components/bookings/TextCard';
import { AppBar, ListGroup, RetryAlert, Screen, ScreenScrollView } from '@/components/common';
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
        <View className="flex-row">
          <DirectionsButton space={pass.space} />
        </View>
        <ListGroup>
          <SendToGuardRow booking={pass} />
        </ListGroup>
        {onRetry && (
          <RetryAlert tone="warning" message={t('parking.savedCopy')} onRetry={onRetry} />
        )}
        <TextCard title={t('bookings.rules')} text={pass.rules} />
      </ScreenScrollView>
    </Screen>
  );
}
