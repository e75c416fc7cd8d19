import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useDirections } from '@/hooks/space/useDirections';
import type { BookingSummary } from '@/services/bookingService';

export function DirectionsButton({ space }: Pick<BookingSummary, 'space'>) {
  const { t } = useTranslation();
  const openDirections = useDirections(space);

  return (
    <Button
      label={t('parking.directions')}
      icon="navigate"
      variant="solid"
      onPress={openDirections}
      className="grow"
    />
  );
}
