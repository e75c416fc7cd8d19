import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/Adapters';
import { showToast } from '@/stores/toastStore';
import type { Coordinates } from '@/utils/geography';

/** Return a function that opens the phone's maps app with the route to the coordinates. */
export function useDirections({ lat, lon }: Coordinates) {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();

  return () =>
    externalApps
      .openDirections({ lat, lon })
      .catch(() => showToast({ message: t('parking.noMapsApp') }));
}
