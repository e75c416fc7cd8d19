import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Space = Schemas['Space'];

export async function fetchSpace(spaceId: string, signal: AbortSignal): Promise<Space> {
  const response = await httpClient.get<Space>(`/spaces/${spaceId}`, { signal });
  return response.data;
}
