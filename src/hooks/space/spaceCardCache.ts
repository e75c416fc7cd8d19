import { queryClient } from '@/services/queryClient';
import type { SpaceCard } from '@/services/searchService';

function getSpaceCardKey(spaceId: string) {
  return ['openedSpaceCard', spaceId] as const;
}

/** Cache `card` for the Space screen, which shows it while the full space loads. */
export function storeSpaceCard(card: SpaceCard): void {
  queryClient.setQueryData(getSpaceCardKey(card.id), card);
}

export function getStoredSpaceCard(spaceId: string): SpaceCard | undefined {
  return queryClient.getQueryData<SpaceCard>(getSpaceCardKey(spaceId));
}
