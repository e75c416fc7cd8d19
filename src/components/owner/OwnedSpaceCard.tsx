import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PauseSwitch } from './PauseSwitch';
import { SpaceNotices } from './SpaceNotices';
import { SpaceSummaryRow } from './SpaceSummaryRow';

import { Card } from '@/components/common';
import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';
import { getDisplayedStatus, isPublished } from '@/utils/listingStatus';
import { formatMoney } from '@/utils/numbers';

export function OwnedSpaceCard({ space }: { space: OwnedSpaceSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const price = t('common.pricePerHour', { price: formatMoney(space.pricePerHour) });

  return (
    <Card padding="compact" className="gap-2">
      <SpaceSummaryRow
        status={getDisplayedStatus(space)}
        title={space.title}
        caption={`${price} · ${space.address}`}
        coverUrl={space.coverUrl}
        // The list recycles cards, and the key keeps the switch's state with its space.
        trailing={isPublished(space) && <PauseSwitch key={space.id} space={space} />}
        onPress={() => navigation.navigate('OwnedSpace', { spaceId: space.id })}
      />
      <SpaceNotices space={space} />
    </Card>
  );
}
