import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';
import type { SpaceCard } from './searchService';

export async function fetchFavourites(signal: AbortSignal): Promise<SpaceCard[]> {
  const response = await httpClient.get<Schemas['SpaceCardList']>('/me/favourites', { signal });
  return response.data.results;
}

export async function saveFavourite(spaceId: string, isFavourite: boolean): Promise<void> {
  await httpClient.request({
    method: isFavourite ? 'put' : 'delete',
    url: `/me/favourites/${spaceId}`,
  });
}
