import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Pass = Schemas['Pass'];

export async function fetchPasses(signal: AbortSignal): Promise<Pass[]> {
  const response = await httpClient.get<Schemas['PassList']>('/passes', { signal });
  return response.data.results;
}
