import { useNavigation } from '@react-navigation/native';

import type { SearchOrigin } from './useSearchParameters';

import { storeSpaceCard } from '@/hooks/space/spaceCardCache';
import type { SpaceCard } from '@/services/searchService';
import { useSearchStore } from '@/stores/searchStore';
import { serializePeriod } from '@/utils/bookingPeriods';

/** Return a function that opens a result's Space screen with the chosen period. */
export function useOpenSpace(origin: SearchOrigin) {
  const navigation = useNavigation();
  const period = useSearchStore((state) => state.filters.period);

  return (card: SpaceCard) => {
    storeSpaceCard(card);
    navigation.navigate('Space', {
      spaceId: card.id,
      period: period && serializePeriod(period),
      // That screen presents the distance as the distance from the user.
      distanceMeters: origin?.isUser ? (card.distanceMeters ?? undefined) : undefined,
    });
  };
}
