import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpaceListItem } from './SpaceListItem';

import { InlineAlert, ListGroup, QueryFallback, Skeleton, Text } from '@/components/common';
import { type NearbySearch, useNearbyFreeSpaces } from '@/hooks/search/useNearbyFreeSpaces';
import { storeSpaceCard } from '@/hooks/space/spaceCardCache';
import type { SpaceCard } from '@/services/searchService';
import { formatPeriod } from '@/utils/time';

function SpaceList(search: NearbySearch) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNearbyFreeSpaces(search);

  function openSpace(card: SpaceCard) {
    storeSpaceCard(card);
    navigation.navigate('Space', { spaceId: card.id, period: search.period });
  }

  if (!query.data) {
    return (
      <View className="min-h-28">
        <QueryFallback query={query} skeleton={<Skeleton className="h-28" />} />
      </View>
    );
  }
  if (query.data.length === 0) {
    return <InlineAlert tone="neutral" message={t('disputes.cannotPark.noSpaces')} />;
  }
  return (
    <ListGroup>
      {query.data.map((space) => (
        <View key={space.id} className="px-3">
          <SpaceListItem space={space} onPress={openSpace} />
        </View>
      ))}
    </ListGroup>
  );
}

export function NearbyFreeSpaces({ timeZone, ...search }: NearbySearch & { timeZone: string }) {
  const { t } = useTranslation();

  return (
    <>
      <View className="mt-2">
        <Text role="heading" variant="subtitle">
          {t('disputes.cannotPark.spacesTitle')}
        </Text>
        <Text variant="caption">{formatPeriod(search.period, timeZone)}</Text>
      </View>
      <SpaceList {...search} />
    </>
  );
}
