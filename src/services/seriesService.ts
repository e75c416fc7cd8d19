import type { QueryParameters, Schemas } from './apiTypes';
import { httpClient } from './httpClient';
import { buildSpacePath } from './spaceService';

type SeriesQuote = Schemas['SeriesQuote'];
type SeriesPattern = QueryParameters<'getSeriesQuote'>;

export async function fetchSeriesQuote(
  spaceId: string,
  pattern: SeriesPattern,
  signal: AbortSignal
): Promise<SeriesQuote> {
  const response = await httpClient.get<SeriesQuote>(`${buildSpacePath(spaceId)}/series-quote`, {
    params: pattern,
    // The server reads `weekdays=0&weekdays=1`; axios would send `weekdays[]=0`.
    paramsSerializer: { indexes: null },
    signal,
  });
  return response.data;
}
