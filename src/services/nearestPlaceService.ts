import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

import type { Coordinates } from '@/utils/geography';

/** Resolves to `null` when the server knows no address near `position`. */
export async function findNearestAddress(
  position: Coordinates,
  signal: AbortSignal
): Promise<string | null> {
  const response = await httpClient.get<Schemas['NearestPlace']>('/places/nearest', {
    params: position,
    signal,
  });
  return response.data.place?.label ?? null;
}
