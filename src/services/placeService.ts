import type { QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Place = Schemas['Place'];

export async function searchPlaces(
  params: QueryParameters<'searchPlaces'>,
  signal: AbortSignal
): Promise<Place[]> {
  const response = await httpClient.get<Schemas['PlaceList']>('/places', { params, signal });
  return response.data.results;
}
