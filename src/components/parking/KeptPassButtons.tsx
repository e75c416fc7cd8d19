import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { usePassStore } from '@/stores/passStore';

/** While signed out, opens the passes of a driver who was suspended when parked. */
export function KeptPassButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passes = usePassStore((state) => state.passes);

  return passes.map(({ id, space }) => (
    <Button
      key={id}
      label={t('parking.openKeptPass', { address: space.address })}
      icon="ticket"
      variant="tonal"
      onPress={() => navigation.navigate('KeptPass', { bookingId: id })}
    />
  ));
}
