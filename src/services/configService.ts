import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export async function fetchConfig(signal: AbortSignal): Promise<Schemas['Config']> {
  const response = await httpClient.get<Schemas['Config']>('/config', { signal });
  return response.data;
}
