import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

import { type Period, serializePeriod } from '@/utils/bookingPeriods';

export type Space = Schemas['Space'];
type Quote = Schemas['Quote'];

export function buildSpacePath(spaceId: string): string {
  // The ID can come from a deep link.
  return `/spaces/${encodeURIComponent(spaceId)}`;
}

export async function fetchSpace(spaceId: string, signal: AbortSignal): Promise<Space> {
  const response = await httpClient.get<Space>(buildSpacePath(spaceId), { signal });
  return response.data;
}

export async function fetchQuote(
  spaceId: string,
  period: Period,
  signal: AbortSignal
): Promise<Quote> {
  const path = `${buildSpacePath(spaceId)}/quote`;
  const response = await httpClient.get<Quote>(path, { params: serializePeriod(period), signal });
  return response.data;
}

export async function fetchAvailability(
  spaceId: string,
  window: Period,
  signal: AbortSignal
): Promise<Schemas['Interval'][]> {
  const path = `${buildSpacePath(spaceId)}/availability`;
  const response = await httpClient.get<Schemas['Timeline']>(path, {
    params: serializePeriod(window),
    signal,
  });
  return response.data.intervals;
}
