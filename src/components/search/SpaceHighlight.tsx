import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/common';
import { SPACE_TYPE_ICONS } from '@/components/space/spaceTypeIcons';
import type { SpaceCard } from '@/services/searchService';

/** One chip for the most notable feature of a space. */
export function SpaceHighlight({ space }: { space: SpaceCard }) {
  const { t } = useTranslation();

  if (space.evCharging) {
    return <StatusChip tone="primary" icon="flash" label={t('search.evCharging')} />;
  }
  if (space.instantBooking) {
    return <StatusChip tone="success" icon="rocket" label={t('search.instant')} />;
  }
  return (
    <StatusChip
      tone="neutral"
      icon={SPACE_TYPE_ICONS[space.type]}
      label={t(`common.spaceTypes.${space.type}`)}
    />
  );
}
