import type { QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Pin = Schemas['Pin'];
export type MapMarkers = Schemas['MapMarkers'];
export type SpaceCard = Schemas['SpaceCard'];
export type SortOrder = NonNullable<QueryParameters<'searchSpaces'>['sort']>;

export async function fetchMapMarkers(
  params: QueryParameters<'listMapMarkers'>,
  signal: AbortSignal
): Promise<MapMarkers> {
  const response = await httpClient.get<MapMarkers>('/spaces', { params, signal });
  return response.data;
}

export async function searchSpaces(
  params: QueryParameters<'searchSpaces'>,
  signal: AbortSignal
): Promise<SpaceCard[]> {
  const response = await httpClient.get<Schemas['SpaceCardList']>('/spaces/search', {
    params,
    signal,
  });
  return response.data.results;
}

export async function fetchSpaceCard(
  spaceId: string,
  params: QueryParameters<'getSpaceCard'>,
  signal: AbortSignal
): Promise<SpaceCard> {
  const response = await httpClient.get<SpaceCard>(`/spaces/${spaceId}/card`, { params, signal });
  return response.data;
}
